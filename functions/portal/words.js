import { createInstance } from 'i18next';
import en from './en.json' with { type: 'json' };

const words = createInstance();
words.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // The `html` tag escapes a sentence as a whole.
  interpolation: { escapeValue: false },
});
words.services.formatter.add('money', (cents, language) =>
  (cents / 100).toLocaleString(language, { style: 'currency', currency: 'USD' }),
);

export const t = words.t;

export const describeRefusal = ({ reason, field, ...details }) =>
  t(`refusals.${reason}`, {
    replace: { ...details, field: t(`fields.${field}`, { defaultValue: field }) },
  });
