import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Values render in Text components, never as markup.
  interpolation: { escapeValue: false },
});
