import { fireEvent, screen } from "expo-router/testing-library";
import { CODE } from "./member";
import { tap } from "./openApp";

export const button = (name) => screen.getByRole("button", { name });
export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export async function askForCode(email = "ana@example.com") {
  type("E-mail", email);
  await tap(button("Send me a code"));
}

export async function enterCode(code = CODE) {
  type("6-digit code", code);
  await tap(button("Sign in"));
}
