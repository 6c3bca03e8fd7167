import { closeSync, mkdirSync, openSync } from "node:fs";
import { join } from "node:path";
import { tryLock } from "fs-native-extensions";
import { OperatorError } from "../errors";

export class FolderInUseError extends OperatorError {
  constructor(dataDir: string) {
    super(`The data folder ${dataDir} is in use by another process. Stop it, or set DATA_DIR.`);
  }
}

/** Takes the operating system's lock, which ends with the process however that ends. */
export function lockFolder(dataDir: string): () => void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = openSync(join(dataDir, "lock"), "a");
  const unlock = () => closeSync(file);
  if (tryLock(file)) return unlock;
  unlock();
  throw new FolderInUseError(dataDir);
}
