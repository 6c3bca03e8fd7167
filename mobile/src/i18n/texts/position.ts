import { defineTexts } from "../defineTexts";

export const position = defineTexts({
  en: {
    locating: { title: "Finding your position…" },
    denied: {
      title: "Location is not allowed",
      hint: "Open settings and allow location for this app to see what is nearest.",
      webHint:
        "Open this site's settings from the icon beside the address bar, allow location, and come back.",
    },
    switchedOff: {
      title: "Location is switched off",
      hint: "Switch on location in the device's settings, and come back.",
      webHint: "Switch on location in the device's settings, and come back.",
    },
    timedOut: {
      title: "Your position wasn't found",
      hint: "Car parks and tunnels block the signal. Try again under open sky.",
      webHint: "Check that the device's location is on, or try again under open sky.",
    },
    allow: "Allow location",
    openSettings: "Open settings",
    tryAgain: "Try again",
    fix: "Fix",
    browse: "Browse by rating instead",
    outside: "You are outside Mexico City",
    outsideHint: "There is no venue within {{km}}\u00a0km of you.",
    browseCity: "Browse the whole city",
  },
  es: {
    locating: { title: "Buscando tu ubicación…" },
    denied: {
      title: "Sin permiso de ubicación",
      hint: "Abre los ajustes y permite la ubicación en esta app para ver qué te queda más cerca.",
      webHint:
        "Abre los ajustes del sitio desde el icono junto a la dirección, permite la ubicación y regresa.",
    },
    switchedOff: {
      title: "La ubicación está apagada",
      hint: "Enciende la ubicación en los ajustes del dispositivo y regresa.",
      webHint: "Enciende la ubicación en los ajustes del dispositivo y regresa.",
    },
    timedOut: {
      title: "No encontramos tu ubicación",
      hint: "Los estacionamientos y túneles bloquean la señal. Inténtalo de nuevo al aire libre.",
      webHint: "Revisa que la ubicación esté encendida o inténtalo de nuevo al aire libre.",
    },
    allow: "Permitir ubicación",
    openSettings: "Abrir ajustes",
    tryAgain: "Intentar de nuevo",
    fix: "Resolver",
    browse: "Mejor ver por calificación",
    outside: "Estás fuera de la Ciudad de México",
    outsideHint: "No hay ningún lugar a menos de {{km}}\u00a0km de ti.",
    browseCity: "Ver toda la ciudad",
  },
});
