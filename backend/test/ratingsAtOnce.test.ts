import { randomUUID } from "node:crypto";
import { STARS } from "@lhf/domain/rating";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { ratings } from "../src/db/schema/memberData";
import { furnish, inside, newSettings, ON_POSTGRES, serving } from "./installation";

const ROOM = "luna-neon";
const RATING = `/rooms/${ROOM}/rating`;
const MEMBERS = 200;
const step = fc.constantFrom(...STARS, "delete");
const scripts = fc.sample(fc.array(step, { minLength: 2, maxLength: 4 }), {
  seed: 5,
  numRuns: MEMBERS,
});

describe.runIf(ON_POSTGRES)("on PostgreSQL", () => {
  test("200 members writing to one room at once, each from two devices, leave a true summary", async () => {
    const settings = await newSettings();
    const members = await furnish(settings, MEMBERS);
    const servers = await Promise.all([serving(settings), serving(settings)]);

    async function act(member, at) {
      const visit = {
        id: randomUUID(),
        roomId: ROOM,
        plannedAt: new Date(Date.now() + 3_600_000),
        state: "visited",
      };
      const answers = [await servers[0].call("POST", "/me/agenda", member, visit)];
      const send = (server, stars) =>
        stars === "delete"
          ? server.call("DELETE", RATING, member)
          : server.call("PUT", RATING, member, { id: randomUUID(), stars });
      // Two devices give a first rating together, each under an id of its own.
      const firsts = await Promise.all(servers.map((server, device) => send(server, device + 1)));
      expect(firsts[0].body.id).toBe(firsts[1].body.id);
      for (const [turn, stars] of scripts[at].entries())
        answers.push(await send(servers[turn % 2], stars));
      expect(new Set([...firsts, ...answers].map(({ status }) => status))).toEqual(new Set([200]));
      if (at % 10 > 0) return scripts[at].at(-1);
      const erased = await fetch(`${servers[1].url}/api/v1/me`, {
        method: "DELETE",
        headers: member,
      });
      expect(erased.status).toBe(204);
    }
    const lastWords = (await Promise.all(members.map(act))).filter((stars) =>
      STARS.includes(stars),
    );

    const stored = await inside(settings, ({ db }) =>
      db.select({ stars: ratings.stars }).from(ratings).where(eq(ratings.roomId, ROOM)),
    );
    expect(stored.map(({ stars }) => stars).sort()).toEqual(lastWords.sort());
    for (const server of servers) {
      await expect
        .poll(async () => (await server.get(`/rooms/${ROOM}`)).room)
        .toMatchObject({
          ratingCount: stored.length,
          ratingAvg: stored.reduce((sum, { stars }) => sum + stars, 0) / stored.length,
          ratingSpread: STARS.map((given) => stored.filter(({ stars }) => stars === given).length),
        });
    }
  });
});
