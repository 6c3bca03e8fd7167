import { randomUUID } from "node:crypto";
import { DAY_MS, MINUTE_MS } from "@lhf/domain/cityTime";
import { CHANGE_ID_HEADER } from "@lhf/domain/memberApi";
import { expect, test } from "vitest";
import { emailCodes, passkeyChallenges, sessions } from "../db/schema/accounts";
import { appliedChanges } from "../db/schema/memberData";
import { lettersInOutbox } from "../services/mail/outbox";
import { memberSuite, ROOM } from "../testing/memberSuite";
import { JOBS } from ".";
import { forgetExpired } from "./forgetExpired";

const { db, clock, context, guest, signIn } = await memberSuite();

test("challenges, codes, letters, change ids and sessions go when they expire, and no sooner", async () => {
  expect(JOBS).toContain(forgetExpired);
  const ana = await signIn();
  const favourite = { id: randomUUID(), roomId: ROOM };
  await ana.post("/me/favourites", favourite, { [CHANGE_ID_HEADER]: randomUUID() });
  await guest.post("/auth/email-code", { email: "eva@example.mx" });
  await guest.post("/auth/passkey");

  const start = clock.now();
  async function leftAfter(ms: number) {
    clock.set(start + ms);
    await forgetExpired.run(context);
    return [
      await db.$count(passkeyChallenges),
      await db.$count(emailCodes),
      (await lettersInOutbox(context.config.dataDir)).length,
      await db.$count(appliedChanges),
      await db.$count(sessions),
    ];
  }
  expect(await leftAfter(MINUTE_MS)).toEqual([1, 1, 1, 1, 1]);
  expect(await leftAfter(14 * MINUTE_MS)).toEqual([0, 1, 1, 1, 1]);
  expect(await leftAfter(15 * MINUTE_MS)).toEqual([0, 0, 1, 1, 1]);
  expect(await leftAfter(29 * DAY_MS)).toEqual([0, 0, 0, 1, 1]);
  expect(await leftAfter(89 * DAY_MS)).toEqual([0, 0, 0, 0, 1]);
  expect(await leftAfter(90 * DAY_MS)).toEqual([0, 0, 0, 0, 0]);
});
