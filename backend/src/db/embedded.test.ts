import fs from "node:fs";
import { expect, test, vi } from "vitest";
import { temporaryFolder } from "../testing/temporaryFolder";
import { openEmbedded } from "./embedded";
import { FolderInUseError } from "./folderLock";
import { FORMAT_VERSION } from "./installation";
import { installation } from "./schema/catalogue";

test.skipIf(process.env.TEST_CLUSTER_URL)(
  "the embedded database is locked, synced at each commit, and versioned",
  async () => {
    const dataDir = temporaryFolder({ "database.new/PG_VERSION": "left by a kill" });
    const { db, close } = await openEmbedded(dataDir);
    await expect(openEmbedded(dataDir)).rejects.toThrow(FolderInUseError);

    const fsync = vi.spyOn(fs, "fsyncSync");
    await db.transaction(async (tx) => {
      await tx.update(installation).set({ formatVersion: FORMAT_VERSION + 1 });
      fsync.mockClear();
    });
    expect(fsync).toHaveBeenCalled();
    await close();

    await expect(openEmbedded(dataDir)).rejects.toThrow("A later release wrote this database");
  },
);
