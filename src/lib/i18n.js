// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from '../locales/en/index.js';

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { ...en } },
  ns: Object.keys(en),
  defaultNS: 'common',
  fallbackNS: 'common',
  // React never reads a string as markup.
  interpolation: { escapeValue: false },
});
