import { defineTexts } from "../defineTexts";

export const privacy = defineTexts({
  en: {
    title: "Privacy notice",
    kept: {
      title: "What we keep",
      text: "Without an account, nothing about you. With one: your e-mail, your phone if you give it, when you confirmed your age, your sessions and passkeys, your distance limit and layout, and your favourites, agenda and ratings. We use them only to run your account.",
    },
    position: {
      title: "Your location",
      text: "It stays on this device, where distances are worked out. It never reaches our server. Only Ride passes it on, to the ride app, when you tap it.",
    },
    others: {
      title: "What others see",
      text: "Your stars count toward a room's average, without your name. Your notes and comments are shown to you alone. Venues are told nothing, and there are no ads or analytics.",
    },
    device: {
      title: "On this device",
      text: "Your favourites, agenda and ratings are saved here so that they work without signal. Signing out erases them from the device.",
    },
    deleting: {
      title: "Deleting your data",
      text: "Delete account, in Account, erases all of it from our server at once, and from backups within 30 days.",
    },
  },
  es: {
    title: "Aviso de privacidad",
    kept: {
      title: "Qué guardamos",
      text: "Sin cuenta, nada sobre ti. Con cuenta: tu correo, tu teléfono si lo das, cuándo confirmaste tu edad, tus sesiones y llaves de acceso, tu límite de distancia y tu vista, y tus favoritos, agenda y calificaciones. Solo los usamos para que tu cuenta funcione.",
    },
    position: {
      title: "Tu ubicación",
      text: "Se queda en este dispositivo, donde se calculan las distancias. Nunca llega a nuestro servidor. Solo se le pasa a la app de viajes cuando pides uno.",
    },
    others: {
      title: "Qué ven los demás",
      text: "Tus estrellas cuentan para el promedio de la habitación, sin tu nombre. Tus notas y comentarios solo se te muestran a ti. A los hoteles no se les avisa nada, y no hay anuncios ni analítica.",
    },
    device: {
      title: "En este dispositivo",
      text: "Tus favoritos, agenda y calificaciones se guardan aquí para que funcionen sin señal. Al cerrar sesión se borran del dispositivo.",
    },
    deleting: {
      title: "Borrar tus datos",
      text: "Eliminar cuenta, en Cuenta, borra todo de nuestro servidor al momento, y de los respaldos en un máximo de 30 días.",
    },
  },
});
