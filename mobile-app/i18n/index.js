// Texts follow the phone's language: European Portuguese, or else English.
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './locales/en.json';
import pt from './locales/pt.json';

export function phoneLanguage() {
  const preferred = getLocales().find(({ languageCode }) => ['en', 'pt'].includes(languageCode));
  return preferred?.languageCode === 'pt' ? 'pt-PT' : 'en';
}

i18next.use(initReactI18next).init({
  lng: phoneLanguage(),
  fallbackLng: false,
  resources: { en: { translation: en }, 'pt-PT': { translation: pt } },
  initAsync: false,
  showSupportNotice: false,
  // React Native shows text as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
  // The tests fail on any console error, so a missing text cannot pass unseen.
  saveMissing: true,
  missingKeyHandler: (_languages, _namespace, key) => console.error(`Missing text: ${key}`),
});
