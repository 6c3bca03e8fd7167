import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { Platform } from "react-native";
import { LANGUAGES, useDeviceStore, type Language } from "@/store/deviceStore";
import { bundles } from "./bundles";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof typeof bundles]: (typeof bundles)[Name]["en"] } };
  }
}

const textsIn = (language: Language) => ({
  translation: Object.fromEntries(
    Object.entries(bundles).map(([name, texts]) => [name, texts[language]]),
  ),
});

function preferredLanguage(): Language {
  const wanted = [
    useDeviceStore.getState().language,
    ...getLocales().map((locale) => locale.languageCode),
  ];
  return wanted.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? "en";
}

i18next.on("languageChanged", (language) => {
  if (Platform.OS === "web") document.documentElement.lang = language;
});

void i18next.use(initReactI18next).init({
  lng: preferredLanguage(),
  resources: { en: textsIn("en"), es: textsIn("es") },
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

useDeviceStore.subscribe(() => {
  const language = preferredLanguage();
  if (language !== i18next.language) void i18next.changeLanguage(language);
});
