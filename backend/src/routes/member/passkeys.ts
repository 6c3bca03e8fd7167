import { z } from "zod";
import { deletePasskey, passkeysOf } from "../../repositories/passkeys";
import { siteOrigin } from "../../security/sameSite";
import { addPasskey, beginAddingPasskey, passkeyAnswer } from "../../services/auth/passkeys";
import { relyingParty } from "../../services/auth/relyingParty";
import { Refusal } from "../../services/refusals";
import type { Routes } from "../api";
import * as answers from "./answers";

const tags = ["Account"];

const passkeyId = z.string().regex(/^[\w-]{1,1400}$/, "invalid");

/** The parts of a WebAuthn credential that are checked. Platforms differ in the rest. */
export const passkeyProof = <Parts extends z.ZodRawShape>(parts: Parts) =>
  z
    .object({
      id: passkeyId,
      rawId: passkeyId,
      type: z.literal("public-key"),
      response: z.object({ clientDataJSON: z.string(), ...parts }),
    })
    .transform((credential) => ({ ...credential, clientExtensionResults: {} }));

export const passkeyRoutes: Routes = (api, context) => {
  const { config, db } = context;

  api.get(
    "/me/passkeys",
    { schema: { tags, summary: "List passkeys", response: { 200: z.array(answers.passkey) } } },
    async ({ session }) => (await passkeysOf(db, session.account.id)).map(passkeyAnswer),
  );

  api.post(
    "/me/passkeys",
    {
      schema: {
        tags,
        summary: "Get a challenge, or add the passkey made for it",
        body: z
          .object({ response: passkeyProof({ attestationObject: z.string() }).optional() })
          .nullish(),
        response: { 200: z.union([answers.passkey, answers.passkeyOptions]) },
      },
    },
    async (request) => {
      const { account } = request.session;
      const site = relyingParty(config, siteOrigin(config, request));
      return request.body?.response
        ? addPasskey(context, site, account.id, request.body.response)
        : { options: await beginAddingPasskey(context, site, account) };
    },
  );

  api.delete(
    "/me/passkeys/:id",
    {
      schema: {
        tags,
        summary: "Remove a passkey",
        params: z.object({ id: passkeyId }),
        response: { 204: answers.nothing },
      },
    },
    async ({ session, params }, reply) => {
      if (!(await deletePasskey(db, session.account.id, params.id))) throw new Refusal("not_found");
      return reply.code(204).send();
    },
  );
};
