import { MEMBER_ID_HEADER, type Account } from "@lhf/domain/memberApi";
import { UNREACHABLE, type Call } from "./call";
import { CHANGES_PREFIX, COPIES_PREFIX, JOTTINGS_PREFIX, memberRows } from "./memberRows";
import { bestEffort, ROW_PREFIX, type Rows } from "./rows";

const ACCOUNT_KEY = `${ROW_PREFIX}account`;
const SIGN_OUT_OWED_KEY = `${ROW_PREFIX}sign-out-owed`;

/** Who is signed in on this device, and what becomes of their rows when they leave. */
export function createSession(rows: Rows, call: Call) {
  const account = () => rows.get<Account>(ACCOUNT_KEY) ?? null;
  const jottingKeys = () => rows.keysUnder(JOTTINGS_PREFIX);
  let signIns = 0;

  return {
    account,

    /** Calls on behalf of the present member. An answer that outlives their session is ignored. */
    callAs(memberId: string): Call {
      const signIn = signIns;
      const isCurrent = () => signIn === signIns && account()?.id === memberId;
      return async <Data>(request: Parameters<Call>[0]) => {
        if (!isCurrent()) return UNREACHABLE;
        const headers = { ...request.headers, [MEMBER_ID_HEADER]: memberId };
        const result = await call<Data>({ ...request, headers });
        return isCurrent() ? result : UNREACHABLE;
      };
    },

    begin(member: Account) {
      signIns++;
      const ofOthers = jottingKeys().filter((key) => !key.startsWith(JOTTINGS_PREFIX + member.id));
      return Promise.all([
        rows.remove([SIGN_OUT_OWED_KEY, ...ofOthers]),
        rows.put([[ACCOUNT_KEY, member]]),
      ]);
    },

    update: (member: Account) => bestEffort(rows.put([[ACCOUNT_KEY, member]])),

    /** Hides the member. Their queue and jottings stay, and wait for them alone. */
    pause: () => rows.remove([ACCOUNT_KEY, ...rows.keysUnder(COPIES_PREFIX)]),

    erase(memberId: string) {
      const member = memberRows(rows, memberId);
      return Promise.all([
        member.eraseQueue(),
        member.eraseCopy(),
        rows.remove([ACCOUNT_KEY, ...jottingKeys()]),
      ]);
    },

    /** A page cannot drop its HttpOnly cookie, so the server is told as soon as it can be. */
    oweSignOut: () => bestEffort(rows.put([[SIGN_OUT_OWED_KEY, true]])),

    async payOwedSignOut() {
      if (!rows.get(SIGN_OUT_OWED_KEY)) return;
      const result = await call({ method: "POST", url: "/auth/sign-out", data: {} });
      if (result.kind === "again") return result;
      await bestEffort(rows.remove([SIGN_OUT_OWED_KEY]));
    },

    jottingKeys,

    /** Changes left behind by sessions that ended. */
    pausedChangeKeys: () => (account() ? [] : rows.keysUnder(CHANGES_PREFIX)),
  };
}
