import { MAX_AGENDA_ENTRIES, MEMBER_ERRORS } from "@lhf/domain/memberApi";
import type { FieldProblem, MemberErrorCode } from "@lhf/domain/memberApi";
import { AppError } from "../errors";

const MESSAGES: Record<MemberErrorCode, string> = {
  invalid: "A field is not valid.",
  code_wrong: "That is not the code we sent.",
  code_expired: "That code no longer works. Ask for a new one.",
  passkey_refused: "That passkey was not accepted. Try again, or use an e-mail code.",
  unauthenticated: "Sign in first.",
  cross_site: "A request from another site cannot act on this account.",
  not_editor: "Only catalogue editors can do this.",
  rating_not_allowed: "Rating needs an agenda entry for this room that is visited or past.",
  not_found: "You have no record with this id.",
  room_not_found: "There is no room with this id.",
  agenda_full: `An agenda holds ${MAX_AGENDA_ENTRIES} entries at most. Delete some first.`,
  passkeys_full: "This account holds as many passkeys as it can. Remove one first.",
  too_many_codes: "Too many codes were asked for this address. Wait a few minutes.",
  rate_limited: "Too many requests came from this network address. Wait a minute.",
  mail_unavailable: "The code could not be sent, because mail is not working. Try again later.",
};

type Details = { message?: string; fields?: Record<string, FieldProblem>; retryInSeconds?: number };

export class Refusal extends AppError {
  readonly retryInSeconds?: number;

  constructor(code: MemberErrorCode, details: Details = {}) {
    super(MEMBER_ERRORS[code], code, details.message ?? MESSAGES[code], details.fields);
    this.retryInSeconds = details.retryInSeconds;
  }
}
