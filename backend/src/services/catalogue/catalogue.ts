import { isDeepStrictEqual } from "node:util";
import type { Database } from "../../db/database";
import { readInstallation, readRatingsSince } from "../../repositories/catalogueReads";
import { loadSnapshot, type Snapshot } from "./snapshot";

/** The catalogue in memory, which follows the database whichever process writes to it. */
export class Catalogue {
  /** Goes up whenever an answer built from `current` may have become stale. */
  revision = 0;
  /** Whether the last refresh reached the database. */
  following = true;
  private running: Promise<unknown> = Promise.resolve();
  private waiting?: Promise<void>;

  private constructor(
    private readonly db: Database,
    public current: Snapshot,
    private ratingsSeenBefore: number,
  ) {}

  static async load(db: Database) {
    const { oldestOpenTransaction } = await readInstallation(db);
    return new Catalogue(db, await loadSnapshot(db), oldestOpenTransaction);
  }

  /**
   * Catches up with everything committed before this call. A server calls it twice a second; call
   * it after a transaction, never inside one, to show a change in this process at once.
   */
  refresh(): Promise<void> {
    if (this.waiting) return this.waiting;
    const next = this.running.then(() => {
      this.waiting = undefined;
      return this.catchUp();
    });
    this.running = next.then(
      () => (this.following = true),
      () => (this.following = false),
    );
    return (this.waiting = next);
  }

  private async catchUp() {
    const { catalogueVersion, oldestOpenTransaction } = await readInstallation(this.db);
    if (catalogueVersion !== this.current.version) {
      if (!(await this.current.followEdits())) this.current = await loadSnapshot(this.db);
      this.revision++;
    }
    await this.patchRatings();
    this.ratingsSeenBefore = oldestOpenTransaction;
  }

  private async patchRatings() {
    for (const rated of await readRatingsSince(this.db, this.ratingsSeenBefore)) {
      const room = this.current.rooms.get(rated.id);
      if (!room || isDeepStrictEqual(room, { ...room, ...rated })) continue;
      Object.assign(room, rated);
      this.revision++;
    }
  }
}
