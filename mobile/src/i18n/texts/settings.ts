import { defineTexts } from "../defineTexts";

export const settings = defineTexts({
  en: {
    distanceHint: "Rooms farther away are hidden when your location is known.",
    layout: "Layout view",
    language: "Language",
    deviceLanguage: "Same as device",
    synced: "Your limit and layout follow you to your other devices.",
    local: "Sign in to keep your limit and layout on all your devices.",
  },
  es: {
    distanceHint: "Si conocemos tu ubicación, se ocultan las habitaciones más lejanas.",
    layout: "Vista",
    language: "Idioma",
    deviceLanguage: "El del dispositivo",
    synced: "Tu límite y tu vista se sincronizan con tus otros dispositivos.",
    local: "Inicia sesión para tener tu límite y tu vista en todos tus dispositivos.",
  },
});
