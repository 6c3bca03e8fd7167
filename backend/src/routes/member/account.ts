import { DISTANCE_LIMIT_KM } from "@lhf/domain/distance";
import { LAYOUTS } from "@lhf/domain/member";
import { normalisePhone } from "@lhf/domain/phone";
import { z } from "zod";
import { savePhone } from "../../repositories/accounts";
import { clearSessionCookie } from "../../security/sessionCookie";
import { accountAnswer, deleteAccount } from "../../services/member/account";
import { readPreferences, writePreferences } from "../../services/member/preferences";
import type { Routes } from "../api";
import * as answers from "./answers";
import { changeHeaders, changeOf, normalised, stamped } from "./inputs";

const tags = ["Account"];

const phone = normalised((text) => (text.trim() === "" ? null : normalisePhone(text))).nullable();

export const accountRoutes: Routes = (api, context) => {
  api.get(
    "/me",
    { schema: { tags, summary: "The signed-in member", response: { 200: answers.account } } },
    async ({ session }) => accountAnswer(session.account),
  );

  api.patch(
    "/me",
    {
      schema: {
        tags,
        summary: "Set or clear the phone number",
        body: z.object({ phone }),
        response: { 200: answers.account },
      },
    },
    async ({ session, body }) => {
      await savePhone(context.db, session.account.id, body.phone);
      return accountAnswer({ ...session.account, phone: body.phone });
    },
  );

  api.delete(
    "/me",
    { schema: { tags, summary: "Erase the account at once", response: { 204: answers.nothing } } },
    async ({ session }, reply) => {
      await deleteAccount(context, session.account);
      clearSessionCookie(context.config, reply);
      return reply.code(204).send();
    },
  );

  api.get(
    "/me/preferences",
    { schema: { tags, summary: "Read preferences", response: { 200: answers.preferences } } },
    ({ session }) => readPreferences(context, session.account.id),
  );

  api.put(
    "/me/preferences",
    {
      schema: {
        tags,
        summary: "Save preferences",
        headers: changeHeaders,
        body: stamped.extend({
          distanceKm: z
            .int()
            .min(DISTANCE_LIMIT_KM.min, "invalid")
            .max(DISTANCE_LIMIT_KM.max, "invalid"),
          layout: z.enum(LAYOUTS),
        }),
        response: { 200: answers.preferences },
      },
    },
    (request) => writePreferences(context, changeOf(context, request, request.body), request.body),
  );
};
