import { defineTexts } from "../defineTexts";

export const favourites = defineTexts({
  en: {
    heart: "Favourite {{name}}",
    empty: "No favourites yet",
    emptyHint: "Tap the heart on a room to keep it here.",
    plan: "Plan a visit to {{name}}",
    remove: "Remove {{name}}",
    removed: "Removed from favourites",
  },
  es: {
    heart: "Favorita: {{name}}",
    empty: "Aún no tienes favoritos",
    emptyHint: "Toca el corazón de una habitación para guardarla aquí.",
    plan: "Planear una visita a {{name}}",
    remove: "Quitar {{name}}",
    removed: "Se quitó de favoritos",
  },
});
