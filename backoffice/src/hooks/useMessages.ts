import { useTranslation } from "react-i18next";
import { ApiError } from "@/api/client";
import { en } from "@/i18n/en";

const isKeyOf = <Texts extends object>(texts: Texts, key: string): key is keyof Texts & string =>
  Object.hasOwn(texts, key);

/** Puts the codes of refusals and field problems into words. */
export function useMessages() {
  const { t } = useTranslation();
  return {
    errorText: (error: Error) =>
      t(
        `errors.${error instanceof ApiError && isKeyOf(en.errors, error.code) ? error.code : "unexpected"}`,
      ),
    problemText: (code: string) => t(`problems.${isKeyOf(en.problems, code) ? code : "invalid"}`),
  };
}
