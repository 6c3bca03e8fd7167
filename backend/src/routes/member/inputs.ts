/** Fields of the sign-in and member calls. Each problem is named by the domain's own rule. */
import { isCatalogueId } from "@lhf/domain/catalogueRules";
import { CHANGE_ID_HEADER } from "@lhf/domain/memberApi";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import type { Context } from "../../context";
import type { Change } from "../../services/member/changes";

const CHANGE_ID = CHANGE_ID_HEADER.toLowerCase();
const END_OF_CALENDAR = Date.parse("3000-01-01T00:00:00Z");

export const clientId = z.guid().toLowerCase();

export const roomId = z.string().refine(isCatalogueId, "unknown");

/** Read as milliseconds. */
export const instant = z.iso
  .datetime({ offset: true })
  .transform(Date.parse)
  .refine((time) => time >= 0, "invalid");

export const visitTime = instant.refine((time) => time < END_OF_CALENDAR, "invalid");

export const stamped = z.object({
  updatedAt: instant.optional().describe("When the change was made. Absent or future means now."),
});

export const typedText = (problemOf: (text: string) => string | undefined) =>
  z.string().superRefine((text, issues) => {
    const problem = problemOf(text);
    if (problem) issues.addIssue(problem);
  });

/** Text that is read as its one right spelling, and is invalid if it has none. */
export const normalised = <Value>(normalise: (text: string) => Value | undefined) =>
  z.string().transform((text, issues) => {
    const value = normalise(text);
    if (value !== undefined) return value;
    issues.addIssue("invalid");
    return z.NEVER;
  });

export const changeHeaders = z.looseObject({
  [CHANGE_ID]: clientId.optional().describe("The PendingChange id. A repeat changes nothing."),
});

export const changeOf = (
  { clock }: Context,
  request: FastifyRequest,
  { updatedAt }: z.output<typeof stamped>,
): Change => ({
  userId: request.session.account.id,
  changeId: request.headers[CHANGE_ID] as string | undefined,
  updatedAt,
  now: clock.now(),
});
