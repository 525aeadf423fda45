import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'
import { en } from './locales/en'

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // The output is never parsed as HTML.
  interpolation: { escapeValue: false },
})

/** For code outside React. Components call `useTranslation`. */
export const { t } = i18next
