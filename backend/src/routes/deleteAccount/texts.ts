import type { Language } from "@lhf/domain/memberApi";

const en = {
  language: "English",
  title: "Delete your account",
  lead: "You can do it in the app or here in the browser. Nothing needs installing.",
  steps: [
    "Open <b>Account</b>, from the app's menu or with the button below.",
    "Sign in with your passkey, or with a code sent to your e-mail.",
    "Choose <b>Delete account</b> and confirm.",
  ],
  open: "Open Account",
  erasedTitle: "What is erased",
  erased:
    "At once and for good: your e-mail, phone, passkeys, sessions, preferences, favourites, agenda and ratings. We send no message about it.",
  keptTitle: "What remains",
  kept: "Copies in our backups, which are deleted within 30 days. Another device of yours erases its copy when it next opens the app online.",
  privacy: "Privacy notice",
};

const es: typeof en = {
  language: "Español",
  title: "Elimina tu cuenta",
  lead: "Puedes hacerlo en la app o aquí, en el navegador. No necesitas instalar nada.",
  steps: [
    "Abre <b>Cuenta</b>, desde el menú de la app o con el botón de abajo.",
    "Entra con tu llave de acceso o con un código enviado a tu correo.",
    "Elige <b>Eliminar cuenta</b> y confirma.",
  ],
  open: "Abrir Cuenta",
  erasedTitle: "Qué se borra",
  erased:
    "Al momento y para siempre: tu correo, teléfono, llaves de acceso, sesiones, preferencias, favoritos, agenda y calificaciones. No te enviamos ningún aviso.",
  keptTitle: "Qué queda",
  kept: "Las copias en nuestros respaldos, que se borran en un máximo de 30 días. Tus otros dispositivos borran su copia la próxima vez que abran la app con conexión.",
  privacy: "Aviso de privacidad",
};

/** HTML. Like the sign-in mail, it never says what the service is for. */
export const TEXTS: Record<Language, typeof en> = { en, es };
