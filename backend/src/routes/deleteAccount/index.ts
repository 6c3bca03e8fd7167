import { LANGUAGES } from "@lhf/domain/memberApi";
import { pageHeaders } from "../../security/headers";
import type { Routes } from "../api";
import { preferredLanguage } from "../member/signIn";
import { deleteAccountPage } from "./page";

/** The address that app stores ask for. It needs no script, session or age confirmation. */
export const deleteAccountRoutes: Routes = (api) => {
  api.get<{ Querystring: { lang?: string } }>(
    "/delete-account",
    { schema: { hide: true } },
    (request, reply) => {
      const chosen = LANGUAGES.find((language) => language === request.query.lang);
      const html = deleteAccountPage(chosen ?? preferredLanguage(request));
      return reply
        .headers({ ...pageHeaders(html), "cache-control": "no-cache", vary: "accept-language" })
        .type("text/html; charset=utf-8")
        .send(html);
    },
  );
};
