import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en/index.js';

i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation: { ...en } } },
    initAsync: false,
    // React renders text as text.
    interpolation: { escapeValue: false },
});

export default i18next;
