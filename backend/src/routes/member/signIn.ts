import { LANGUAGES, type Language, type SignedIn } from "@lhf/domain/memberApi";
import { normaliseEmail, normaliseEmailCode } from "@lhf/domain/text";
import type { FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { deleteSession, deleteSessionsOf } from "../../repositories/sessions";
import { siteOrigin } from "../../security/sameSite";
import { digest } from "../../security/secrets";
import { clearSessionCookie, cookieToken, setSessionCookie } from "../../security/sessionCookie";
import { requestCode, signInWithCode } from "../../services/auth/emailCodes";
import { beginPasskeySignIn, signInWithPasskey } from "../../services/auth/passkeys";
import { relyingParty } from "../../services/auth/relyingParty";
import type { NewSession } from "../../services/auth/sessions";
import { accountAnswer } from "../../services/member/account";
import { Refusal } from "../../services/refusals";
import type { Routes } from "../api";
import * as answers from "./answers";
import { instant, normalised } from "./inputs";
import { passkeyProof } from "./passkeys";

const tags = ["Sign-in"];

const session = z
  .enum(["token", "cookie"])
  .default("token")
  .describe("Browsers ask for an HttpOnly cookie, and then get no token.");

export const preferredLanguage = (request: FastifyRequest): Language =>
  /\b(en|es)\b/.exec(request.headers["accept-language"] ?? "")?.[1] === "es" ? "es" : "en";

export const signInRoutes: Routes = (api, context) => {
  const { config, db } = context;

  async function handOver(
    reply: FastifyReply,
    { account, token }: NewSession,
    as: z.output<typeof session>,
  ): Promise<SignedIn> {
    const user = accountAnswer(account);
    if (as === "token") return { token, user };
    const replaced = cookieToken(reply.request);
    if (replaced) await deleteSession(db, digest(replaced));
    setSessionCookie(config, reply, token);
    return { user };
  }

  api.post(
    "/auth/email-code",
    {
      config: { signsIn: true },
      schema: {
        tags,
        summary: "Ask for a code by e-mail, or sign in with it",
        body: z.object({
          email: normalised(normaliseEmail),
          language: z.enum(LANGUAGES).optional(),
          code: normalised(normaliseEmailCode).optional(),
          ageConfirmedAt: instant.optional().describe("Required with `code`."),
          session,
        }),
        response: { 200: answers.signedIn, 202: z.object({}) },
      },
    },
    async (request, reply) => {
      const { email, language, code, ageConfirmedAt } = request.body;
      if (code === undefined) {
        await requestCode(context, email, language ?? preferredLanguage(request));
        return reply.code(202).send({});
      }
      if (ageConfirmedAt === undefined) {
        const message = "ageConfirmedAt: accounts are for adults who have confirmed their age.";
        throw new Refusal("invalid", { message, fields: { ageConfirmedAt: "required" } });
      }
      const opened = await signInWithCode(context, { email, code, ageConfirmedAt });
      return handOver(reply, opened, request.body.session);
    },
  );

  api.post(
    "/auth/passkey",
    {
      config: { signsIn: true },
      schema: {
        tags,
        summary: "Get a challenge, or sign in with a passkey's response to it",
        body: z
          .object({
            response: passkeyProof({
              authenticatorData: z.string(),
              signature: z.string(),
            }).optional(),
            session,
          })
          .nullish(),
        response: { 200: z.union([answers.signedIn, answers.passkeyOptions]) },
      },
    },
    async (request, reply) => {
      const site = relyingParty(config, siteOrigin(config, request));
      if (!request.body?.response) return { options: await beginPasskeySignIn(context, site) };
      const opened = await signInWithPasskey(context, site, request.body.response);
      return handOver(reply, opened, request.body.session);
    },
  );

  api.post(
    "/auth/sign-out",
    {
      schema: {
        tags,
        summary: "End this session, or all of the member's",
        body: z.object({ everywhere: z.boolean().optional() }).nullish(),
        response: { 204: answers.nothing },
      },
    },
    async ({ body, session: { account, tokenHash } }, reply) => {
      await (body?.everywhere ? deleteSessionsOf(db, account.id) : deleteSession(db, tokenHash));
      clearSessionCookie(config, reply);
      return reply.code(204).send();
    },
  );
};
