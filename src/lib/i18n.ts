import { createInstance } from 'i18next';

import en from '@/translations/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders strings as text, and the HTML documents escape at the point of output.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
