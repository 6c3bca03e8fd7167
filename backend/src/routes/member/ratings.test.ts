import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@lhf/domain/cityTime";
import { describe, expect, test } from "vitest";
import { memberSuite, refusalOf, ROOM } from "../../testing/memberSuite";

const { context, clock, at, guest, signIn, plan, rate } = await memberSuite();

const REFUSED = [403, "rating_not_allowed"];

async function visitor(email) {
  const member = await signIn(email);
  await plan(member, { state: "visited" });
  return member;
}

async function publicSummary() {
  await context.catalogue.refresh();
  const { ratingAvg, ratingCount, ratingSpread } = (await guest.get(`/rooms/${ROOM}`)).json().room;
  return { ratingAvg, ratingCount, ratingSpread };
}

describe("the gate", () => {
  test("needs the member's own entry for that very room", async () => {
    await visitor("bea@x.mx");
    const ana = await signIn();
    await plan(ana, { roomId: "luna-neon", state: "visited" });
    expect(refusalOf(await rate(ana))).toEqual(REFUSED);
  });

  test("is shut a minute before the planned time, and open a minute after", async () => {
    const ana = await signIn();
    await plan(ana, { plannedAt: at(HOUR_MS) });
    await plan(ana, { plannedAt: at(DAY_MS) });
    clock.advance(59 * MINUTE_MS);
    expect(refusalOf(await rate(ana))).toEqual(REFUSED);
    expect(refusalOf(await rate(ana, { updatedAt: at(DAY_MS) }))).toEqual(REFUSED);
    clock.advance(2 * MINUTE_MS);
    expect((await rate(ana)).statusCode).toBe(200);
  });

  test("never opens through a cancelled entry", async () => {
    const ana = await signIn();
    const { id } = (await plan(ana, { plannedAt: at(HOUR_MS) })).json();
    await ana.patch(`/me/agenda/${id}`, { state: "cancelled" });
    clock.advance(DAY_MS);
    expect(refusalOf(await rate(ana))).toEqual(REFUSED);
  });

  test("lets through an entry, its “I went” and a rating that were all made offline yesterday", async () => {
    const ana = await signIn();
    const entry = { id: randomUUID(), roomId: ROOM, plannedAt: at(3 * DAY_MS), note: "" };
    const stamps = [at(), at(1), at(2)];
    clock.advance(DAY_MS);
    await plan(ana, { ...entry, updatedAt: stamps[0] });
    await ana.patch(`/me/agenda/${entry.id}`, { ...entry, state: "visited", updatedAt: stamps[1] });
    await rate(ana, { stars: 5, updatedAt: stamps[2] });
    expect((await ana.get("/me/ratings")).json()).toMatchObject([
      { stars: 5, updatedAt: stamps[2] },
    ]);
  });

  test("a rating outlives its entry: it can be deleted but not edited", async () => {
    const ana = await signIn();
    const { id } = (await plan(ana)).json();
    await rate(ana);
    await ana.delete(`/me/agenda/${id}`);
    expect(refusalOf(await rate(ana, { stars: 1 }))).toEqual(REFUSED);
    expect((await ana.get("/me/ratings")).json()).toMatchObject([{ stars: 4 }]);
    expect((await ana.delete(`/rooms/${ROOM}/rating`)).json()).toMatchObject({
      deleted: true,
      ratingCount: 0,
    });
  });

  test("a refused change is not remembered, so the same one lands after the visit", async () => {
    const ana = await signIn();
    const send = (headers) =>
      ana.put(`/rooms/${ROOM}/rating`, { id: randomUUID(), stars: 3 }, headers);
    const change = { "x-change-id": randomUUID() };
    expect(refusalOf(await send(change))).toEqual(REFUSED);
    await plan(ana);
    expect((await send(change)).json()).toMatchObject({ stars: 3, ratingCount: 1 });
  });
});

describe("averages", () => {
  test("follow a rating, its edit from another device, a delete and a deleted account", async () => {
    const [ana, bea, eva] = [
      await visitor("ana@x.mx"),
      await visitor("bea@x.mx"),
      await visitor("eva@x.mx"),
    ];
    await rate(bea, { stars: 5 });
    await rate(eva, { stars: 5 });
    const first = (await rate(ana, { stars: 2, comment: "Ruidoso" })).json();
    expect(first).toMatchObject({ ratingAvg: 4, ratingCount: 3, ratingSpread: [0, 1, 0, 0, 2] });

    clock.advance(MINUTE_MS);
    const edit = (await rate(await signIn("ana@x.mx"), { stars: 4 })).json();
    expect(edit).toMatchObject({
      id: first.id,
      createdAt: first.createdAt,
      updatedAt: at(),
      comment: null,
    });
    expect(await publicSummary()).toEqual({
      ratingAvg: 14 / 3,
      ratingCount: 3,
      ratingSpread: [0, 0, 0, 1, 2],
    });

    await bea.delete(`/rooms/${ROOM}/rating`);
    expect(await publicSummary()).toEqual({
      ratingAvg: 4.5,
      ratingCount: 2,
      ratingSpread: [0, 0, 0, 1, 1],
    });
    await eva.delete("/me");
    expect(await publicSummary()).toEqual({
      ratingAvg: 4,
      ratingCount: 1,
      ratingSpread: [0, 0, 0, 1, 0],
    });
    await ana.delete("/me");
    expect(await publicSummary()).toEqual({
      ratingAvg: 0,
      ratingCount: 0,
      ratingSpread: [0, 0, 0, 0, 0],
    });
  });

  test("a losing write is answered with the winner and moves nothing", async () => {
    const ana = await visitor();
    const winner = (await rate(ana, { stars: 5 })).json();
    expect((await rate(ana, { stars: 1, updatedAt: at(-1) })).json()).toEqual(winner);
    expect((await ana.delete(`/rooms/${ROOM}/rating?updatedAt=${at(-1)}`)).json()).toEqual(winner);
  });

  test("a rating does not reload the catalogue", async () => {
    const before = context.catalogue.current;
    await rate(await visitor());
    expect((await publicSummary()).ratingCount).toBe(1);
    expect(context.catalogue.current).toBe(before);
  });
});

describe("input", () => {
  test.each([
    [{ stars: 0 }, { stars: "invalid" }],
    [{ stars: 6 }, { stars: "invalid" }],
    [{ stars: 4.5 }, { stars: "invalid" }],
    [{ stars: "4" }, { stars: "invalid" }],
    [{ comment: "a".repeat(301) }, { comment: "too_long" }],
    [{ comment: "a\u0000b" }, { comment: "bad_character" }],
    [{ comment: "\ud83d" }, { comment: "bad_character" }],
    [{ id: "mine" }, { id: "invalid" }],
    [{ updatedAt: "yesterday" }, { updatedAt: "invalid" }],
  ])("bad input %# is refused at its field, and the rating stays", async (fields, problems) => {
    const ana = await visitor();
    await rate(ana, { stars: 2 });
    expect(refusalOf(await rate(ana, fields))).toEqual([400, "invalid", problems]);
    expect((await ana.get("/me/ratings")).json()).toMatchObject([{ stars: 2 }]);
  });

  test("an unknown room is named", async () => {
    const ana = await visitor();
    expect(refusalOf(await rate(ana, {}, "nowhere"))).toEqual([
      404,
      "room_not_found",
      { roomId: "unknown" },
    ]);
    expect(refusalOf(await rate(ana, {}, "a%00b"))).toEqual([
      400,
      "invalid",
      { roomId: "unknown" },
    ]);
  });

  test.each(["😍".repeat(300), `<b>"limpio"</b> & '; -- $1 \\n\n`])(
    "comment %# comes back as typed",
    async (comment) => {
      const ana = await visitor();
      await rate(ana, { comment });
      expect((await ana.get("/me/ratings")).json()).toMatchObject([{ comment }]);
    },
  );
});
