// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules"

import { createInstance, type i18n } from "i18next"

import { de } from "./locales/de"
import { type Catalog, en } from "./locales/en"
import { es } from "./locales/es"
import { fr } from "./locales/fr"

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Catalog }
  }
}

/** locale is a BCP 47 tag. Its language selects the catalog, and its region the number format. */
export function createI18n(locale: string): i18n {
  const instance = createInstance()
  void instance.init({
    lng: locale,
    fallbackLng: "en",
    resources: {
      en: { translation: en },
      de: { translation: de },
      es: { translation: es },
      fr: { translation: fr },
    },
    initAsync: false,
    // React Native renders no HTML, so escaping would show entities in place names.
    interpolation: { escapeValue: false },
  })
  return instance
}
