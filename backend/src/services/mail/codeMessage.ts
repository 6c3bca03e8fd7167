import { CODE_MINUTES, type Language } from "@lhf/domain/memberApi";

type Message = { subject: string; text: string };

/** Neither subject nor text says what the service is for, and the code stays off the subject. */
export const CODE_MESSAGES: Record<Language, (code: string) => Message> = {
  en: (code) => ({
    subject: "Your sign-in code",
    text: `Your code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes.\nIf you did not ask for it, ignore this message.\n`,
  }),
  es: (code) => ({
    subject: "Tu código de acceso",
    text: `Tu código es ${code}\n\nSirve una vez, durante ${CODE_MINUTES} minutos.\nSi no lo pediste, ignora este mensaje.\n`,
  }),
};
