import { DAY_MS, MINUTE_MS } from "@lhf/domain/cityTime";
import { describe, expect, test, vi } from "vitest";
import { clientOf, mailedCode } from "../../testing/members";
import { memberSuite, refusalOf } from "../../testing/memberSuite";

const nextRandom = vi.hoisted(() => []);
vi.mock("node:crypto", async (original) => {
  const real = await original();
  return { ...real, randomInt: (max) => nextRandom.shift() ?? real.randomInt(max) };
});

const { app, context, clock, at, guest, signIn } = await memberSuite();

const ANA = "ana@x.mx";
const ask = (email = ANA) => guest.post("/auth/email-code", { email });
const enter = (code, fields, headers) =>
  guest.post("/auth/email-code", { email: ANA, code, ageConfirmedAt: at(), ...fields }, headers);
const other = (code) => (code === "111111" ? "222222" : "111111");
async function freshCode(email = ANA) {
  await ask(email);
  return mailedCode(context.config.dataDir, email);
}

describe("e-mail codes", () => {
  test("the first code makes the account, and its token opens it", async () => {
    const ageConfirmedAt = at(-DAY_MS);
    const { token, user } = (await enter(await freshCode(), { ageConfirmedAt })).json();
    expect(user).toMatchObject({
      email: ANA,
      phone: null,
      ageConfirmedAt,
      createdAt: at(),
      isEditor: false,
    });
    const me = await clientOf(app, { authorization: `Bearer ${token}` }).get("/me");
    expect(me.json()).toEqual(user);
    expect(me.headers["x-server-time"]).toBe(at());
  });

  test("spellings of one address are one account", async () => {
    const first = await enter(await freshCode("Ana@x.mx"), { email: "ana@x.mx " });
    const second = await enter(await freshCode(), { email: " ANA@X.MX" });
    expect(second.json().user.id).toBe(first.json().user.id);
  });

  test("a code keeps its leading zeros, and may be pasted with a space", async () => {
    nextRandom.push(4217);
    expect(await freshCode()).toBe("004217");
    expect((await enter("004 217")).statusCode).toBe(200);
  });

  test("asking answers the same whether or not the account exists", async () => {
    await signIn(ANA);
    const [known, unknown] = [await ask(), await ask("nadie@x.mx")];
    expect(known.statusCode).toBe(202);
    expect([unknown.statusCode, unknown.body]).toEqual([known.statusCode, known.body]);
  });

  test("a code works once, for its own address, and only the latest works", async () => {
    nextRandom.push(1, 2);
    const [earlier, latest] = [await freshCode(), await freshCode()];
    expect(refusalOf(await enter(latest, { email: "bea@x.mx" }))).toEqual([400, "code_expired"]);
    expect(refusalOf(await enter(earlier))).toEqual([400, "code_wrong"]);
    expect((await enter(latest)).statusCode).toBe(200);
    expect(refusalOf(await enter(latest))).toEqual([400, "code_expired"]);
    expect(refusalOf(await enter(earlier))).toEqual([400, "code_expired"]);
  });

  test.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])("after %i ms a code answers %i", async (wait, status) => {
    const code = await freshCode();
    clock.advance(wait);
    expect((await enter(code)).statusCode).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])("after %i wrong tries the right code answers %i", async (tries, status) => {
    const code = await freshCode();
    for (let n = 0; n < tries; n++)
      expect(refusalOf(await enter(other(code)))).toEqual([400, "code_wrong"]);
    expect((await enter(code)).statusCode).toBe(status);
  });

  test("an address gets five codes in fifteen minutes", async () => {
    for (let n = 0; n < 5; n++) {
      expect((await ask()).statusCode).toBe(202);
      clock.advance(MINUTE_MS);
    }
    const sixth = await ask();
    expect(refusalOf(sixth)).toEqual([429, "too_many_codes"]);
    expect(sixth.headers["retry-after"]).toBe("600");
    expect((await ask("bea@x.mx")).statusCode).toBe(202);
    clock.advance(10 * MINUTE_MS);
    expect((await ask()).statusCode).toBe(202);
  });

  test.each([
    [{ email: "ana" }, { email: "invalid" }],
    [{ email: "ana@x.mx, bea@x.mx" }, { email: "invalid" }],
    [{ email: "ana@x.mx\r\nBcc: bea@x.mx" }, { email: "invalid" }],
    [{ code: "12345" }, { code: "invalid" }],
    [{ code: 123456 }, { code: "invalid" }],
    [{ ageConfirmedAt: undefined }, { ageConfirmedAt: "required" }],
    [{ ageConfirmedAt: "yes" }, { ageConfirmedAt: "invalid" }],
  ])("%j is refused at its field and does not spend the code", async (fields, problems) => {
    const code = await freshCode();
    expect(refusalOf(await enter(code, fields))).toEqual([400, "invalid", problems]);
    expect((await enter(code)).statusCode).toBe(200);
  });
});

describe("sessions", () => {
  test("one in use lives on, and one left for 90 days ends", async () => {
    const [used, left] = [await signIn(), await signIn()];
    clock.advance(89 * DAY_MS);
    await used.get("/me");
    clock.advance(DAY_MS);
    expect((await used.get("/me")).statusCode).toBe(200);
    expect(refusalOf(await left.get("/me"))).toEqual([401, "unauthenticated"]);
  });

  test("sign-out ends one session, or all of that member's", async () => {
    const sessions = [await signIn(), await signIn(), await signIn(), await signIn("bea@x.mx")];
    const statuses = () =>
      Promise.all(sessions.map(async (one) => (await one.get("/me")).statusCode));
    expect((await sessions[0].post("/auth/sign-out")).statusCode).toBe(204);
    expect(await statuses()).toEqual([401, 200, 200, 200]);
    await sessions[1].post("/auth/sign-out", { everywhere: true });
    expect(await statuses()).toEqual([401, 401, 401, 200]);
  });
});

describe("cookie sessions", () => {
  async function browser(headers) {
    const answer = await enter(await freshCode(), { session: "cookie" }, headers);
    const cookie = `${answer.cookies[0].name}=${answer.cookies[0].value}`;
    return { ...clientOf(app, { cookie }), answer, cookie };
  }

  test("a browser gets a cookie that scripts cannot read, and no token", async () => {
    const { answer, get, post } = await browser();
    expect(Object.keys(answer.json())).toEqual(["user"]);
    expect(answer.cookies).toMatchObject([{ httpOnly: true, sameSite: "Strict", path: "/api/v1" }]);
    expect((await get("/me")).json().email).toBe(ANA);
    expect((await post("/auth/sign-out")).cookies).toMatchObject([{ value: "", path: "/api/v1" }]);
    expect((await get("/me")).statusCode).toBe(401);
  });

  test("signing in again ends the session whose cookie is replaced", async () => {
    const first = await browser();
    await browser({ cookie: first.cookie });
    expect((await first.get("/me")).statusCode).toBe(401);
  });

  test.each([
    { "sec-fetch-site": "cross-site" },
    { "sec-fetch-site": "same-site" },
    { origin: "http://localhost:9999" },
    { origin: "null" },
  ])("another site can neither write nor sign the browser in: %j", async (headers) => {
    const tab = await browser();
    expect(refusalOf(await tab.delete("/me", undefined, headers))).toEqual([403, "cross_site"]);
    expect(refusalOf(await enter(await freshCode(), { session: "cookie" }, headers))).toEqual([
      403,
      "cross_site",
    ]);
    expect((await tab.get("/me")).statusCode).toBe(200);
  });

  test.each([{ "sec-fetch-site": "same-origin" }, { origin: "http://localhost" }])(
    "the site's own pages can write: %j",
    async (headers) => {
      const tab = await browser();
      expect((await tab.patch("/me", { phone: null }, headers)).statusCode).toBe(200);
    },
  );
});
