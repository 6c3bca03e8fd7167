import { defineTexts } from "../defineTexts";

export const member = defineTexts({
  en: {
    undo: "Undo",
    edit: "Edit",
    save: "Save",
    delete: "Delete",
    discard: "Discard",
    waiting: "Waiting to be sent",
    unavailable: "No longer available",
    notLoaded: "Your saved rooms didn't load",
  },
  es: {
    undo: "Deshacer",
    edit: "Editar",
    save: "Guardar",
    delete: "Eliminar",
    discard: "Descartar",
    waiting: "Por enviar",
    unavailable: "Ya no está disponible",
    notLoaded: "No se cargó lo que guardaste",
  },
});
