import type { Language } from "@lhf/domain/memberApi";
import { createInstance, type i18n } from "i18next";
import { en } from "./en";
import { es } from "./es";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const CHOICE_KEY = "editor.language.v1";

export function createI18n() {
  const instance = createInstance();
  instance.on("languageChanged", (language) => (document.documentElement.lang = language));
  const wanted = localStorage.getItem(CHOICE_KEY) ?? navigator.language;
  void instance.init({
    lng: wanted.startsWith("es") ? "es" : "en",
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // React escapes what it shows.
    interpolation: { escapeValue: false },
  });
  return instance;
}

export function chooseLanguage(instance: i18n, language: Language) {
  localStorage.setItem(CHOICE_KEY, language);
  void instance.changeLanguage(language);
}
