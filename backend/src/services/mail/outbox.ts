/** Where mail goes outside production when there is no mail server. */
import { mkdir, readdir, rename, rm, writeFile } from "node:fs/promises";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { digest } from "../../security/secrets";

type Letter = { path: string; sentAt: number; mailbox: string };

const outboxDir = (dataDir: string) => join(dataDir, "outbox");
const mailboxOf = (email: string) => digest(email).slice(0, 16);

/** Names sort in the order of sending. */
export async function writeToOutbox(
  dataDir: string,
  letter: { to: string; sentAt: number; serial: number; message: Buffer },
) {
  const serial = String(letter.serial).padStart(9, "0");
  const path = join(outboxDir(dataDir), `${letter.sentAt}-${serial}-${mailboxOf(letter.to)}`);
  await mkdir(outboxDir(dataDir), { recursive: true, mode: 0o700 });
  // Whoever watches the folder never sees half a message.
  await writeFile(`${path}.part`, letter.message, { mode: 0o600 });
  await rename(`${path}.part`, `${path}.eml`);
}

/** Oldest first; with `to`, only the letters to that address. */
export async function lettersInOutbox(dataDir: string, to?: string): Promise<Letter[]> {
  const folder = outboxDir(dataDir);
  const names = existsSync(folder) ? await readdir(folder) : [];
  const mailbox = to && mailboxOf(to);
  return names
    .sort()
    .flatMap((name) => {
      const parts = /^(\d+)-\d+-(\w+)\.eml$/.exec(name);
      return parts
        ? { path: join(folder, name), sentAt: Number(parts[1]), mailbox: parts[2]! }
        : [];
    })
    .filter((letter) => !mailbox || letter.mailbox === mailbox);
}

export async function discardLetters(letters: Letter[]) {
  await Promise.all(letters.map(({ path }) => rm(path, { force: true })));
}
