import { MAX_LENGTH } from '@basketball/functions/domain/limits.js';
import { cleanLine } from '@basketball/functions/domain/text.js';
import i18next from 'i18next';

export const lengthError = ({ length }, limit) => length > limit && i18next.t('tooLong', { limit });

/** Form rules for a required name or title. It is measured once cleaned, as the server does. */
export const lineRules = (whenEmpty) => ({
  validate(typed) {
    const line = cleanLine(typed);
    if (line === '') return whenEmpty;
    return lengthError(line, MAX_LENGTH.label) || true;
  },
});
