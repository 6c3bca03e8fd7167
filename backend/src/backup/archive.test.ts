import { randomBytes } from "node:crypto";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { expect, test, vi } from "vitest";
import { writeWhole } from "../disk";
import { temporaryFolder } from "../testing/temporaryFolder";
import { writeArchive } from "./archive";

vi.mock("../disk", { spy: true });

async function addEntries(add, count: number) {
  for (let at = 0; at < count; at++) await add(`${at}`, randomBytes(200_000));
}

// An error that nothing listens for would end a running server, and fails this run.
test("a disk that fills up is reported as such", async () => {
  vi.mocked(writeWhole).mockImplementationOnce(async (_file, content) => {
    for await (const chunk of content) if (chunk) throw new Error("ENOSPC");
  });
  await expect(writeArchive("unused", (add) => addEntries(add, 100))).rejects.toThrow("ENOSPC");
});

test.each([0, 20])("a source that fails after %i entries leaves no file", async (count) => {
  const folder = temporaryFolder();
  const writing = writeArchive(join(folder, "backup"), async (add) => {
    await addEntries(add, count);
    throw new Error("Connection terminated");
  });
  await expect(writing).rejects.toThrow("Connection terminated");
  expect(readdirSync(folder)).toEqual([]);
});
