import { DAY_MS, MINUTE_MS } from "@lhf/domain/cityTime";
import { deleteExpiredRows } from "../repositories/expiredRows";
import { CODE_REQUEST_WINDOW_MS } from "../services/auth/emailCodes";
import { discardLetters, lettersInOutbox } from "../services/mail/outbox";
import type { Job } from "./scheduler";

/** Drops spent codes, challenges, sessions and change ids, and the outbox's old mail. */
export const forgetExpired: Job = {
  name: "forget expired rows",
  everyMs: 5 * MINUTE_MS,
  async run({ db, clock, config }) {
    const now = clock.now();
    await deleteExpiredRows(db, new Date(now), new Date(now - CODE_REQUEST_WINDOW_MS));
    const letters = await lettersInOutbox(config.dataDir);
    await discardLetters(letters.filter(({ sentAt }) => sentAt <= now - DAY_MS));
  },
};
