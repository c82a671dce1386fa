import { MAX_LENGTH } from '@basketball/functions/domain/limits.js';
import { cleanLine } from '@basketball/functions/domain/text.js';
import i18next from 'i18next';

/** Form rules for a required name or title. It is measured once cleaned, as the server does. */
export const lineRules = (whenEmpty) => ({
  validate(typed) {
    const [{ length }, limit] = [cleanLine(typed), MAX_LENGTH.label];
    if (length === 0) return whenEmpty;
    return length <= limit || i18next.t('tooLong', { limit });
  },
});
