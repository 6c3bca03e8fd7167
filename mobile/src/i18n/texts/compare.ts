import { defineTexts } from "../defineTexts";

export const compare = defineTexts({
  en: {
    title: "Compare",
    pick: "Compare {{name}}",
    remove: "Remove {{name}} from the comparison",
    clear: "Clear the comparison",
    pickMore: "Pick another room",
    full: "You can compare up to {{max}} rooms",
  },
  es: {
    title: "Comparar",
    pick: "Comparar {{name}}",
    remove: "Quitar {{name}} de la comparación",
    clear: "Vaciar la comparación",
    pickMore: "Elige otra habitación",
    full: "Puedes comparar hasta {{max}} habitaciones",
  },
});
