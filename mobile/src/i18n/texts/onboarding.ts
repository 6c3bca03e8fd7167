import { defineTexts } from "../defineTexts";

export const onboarding = defineTexts({
  en: {
    ageQuestion: "Are you 18 or older?",
    ageHint: "This app is for adults only.",
    yes: "Yes",
    exit: "Exit",
    blocked: "This app is for adults only",
    blockedHint: "You can close it now.",
    locationTitle: "See what is close to you",
    locationHint:
      "Your location shows how far each place is and puts the nearest first. It stays on this device, unless you ask for a ride.",
    continue: "Continue",
  },
  es: {
    ageQuestion: "¿Tienes 18 años o más?",
    ageHint: "Esta app es solo para personas adultas.",
    yes: "Sí",
    exit: "Salir",
    blocked: "Esta app es solo para personas adultas",
    blockedHint: "Ya puedes cerrarla.",
    locationTitle: "Mira qué hay cerca de ti",
    locationHint:
      "Con tu ubicación ves a qué distancia queda cada lugar y aparecen primero los más cercanos. Se queda en este dispositivo, salvo que pidas un viaje.",
    continue: "Continuar",
  },
});
