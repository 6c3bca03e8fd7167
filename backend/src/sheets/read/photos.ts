import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { deserialize, serialize } from "node:v8";
import pMap from "p-map";
import {
  encodePhoto,
  MAX_PHOTO_BYTES,
  photoPath,
  PhotoRefusal,
  savePhoto,
  type EncodedPhoto,
  type StoredPhoto,
} from "../../services/photos";
import type { SourceFile } from "../files/zip";
import { Flaw, type Findings } from "../findings";
import { photoFileName } from "../layout";

const AT_ONCE = 3;

const pathKey = (name: string) => name.replaceAll("\\", "/").normalize("NFC").toLowerCase();
const endsWithPath = (name: string, end: string) =>
  path.posix.join("/", pathKey(name)).endsWith(path.posix.join("/", pathKey(end)));
const baseKey = (name: string) => path.posix.basename(pathKey(name));

// Every item runs to its end, so that nothing is still writing when a failure is cleaned up after.
const inParallel = <Item>(items: Iterable<Item>, work: (item: Item) => Promise<void>) =>
  pMap(items, work, { concurrency: AT_ONCE, stopOnError: false });

/** The photos that rooms name. They wait in a temporary folder until the import is applied. */
export class ImportPhotos {
  readonly byName = new Map<string, StoredPhoto | Flaw>();
  readonly #files = new Map<string, SourceFile[]>();
  readonly #stored: Map<string, StoredPhoto>;
  readonly #results = new Map<SourceFile, Promise<StoredPhoto | Flaw>>();
  readonly #waiting = new Set<string>();
  #folder?: Promise<string>;

  constructor(
    files: readonly SourceFile[],
    stored: readonly StoredPhoto[],
    private readonly dataDir: string,
    private readonly keeps: boolean,
  ) {
    this.#stored = new Map(stored.map((photo) => [photoFileName(photo.id), photo]));
    for (const file of files) {
      const key = baseKey(file.name);
      this.#files.set(key, [...(this.#files.get(key) ?? []), file]);
    }
  }

  async prepare(names: string[], findings: Findings, progress: (done: number) => void) {
    await inParallel(names, async (name) => {
      this.byName.set(name, await this.#find(name));
      progress(this.byName.size);
    });
    const named = new Set(names.map(baseKey));
    for (const [key, [file]] of this.#files) {
      if (!named.has(key)) findings.notices.add({ sheet: file!.name }, "photo_unused");
    }
  }

  found() {
    return [...this.byName.values()].filter(
      (photo): photo is StoredPhoto => !(photo instanceof Flaw),
    );
  }

  async save() {
    await inParallel(this.#waiting, async (id) => {
      const photo = deserialize(await readFile(await this.#waitingPath(id))) as EncodedPhoto;
      await savePhoto(this.dataDir, photo);
    });
  }

  async discard() {
    if (this.#folder) await rm(await this.#folder, { recursive: true, force: true });
  }

  async #find(value: string): Promise<StoredPhoto | Flaw> {
    const namesakes = this.#files.get(baseKey(value)) ?? [];
    // `101/bed.jpg` is never the `bed.jpg` of another folder, but may be one given without any.
    const inFolder = namesakes.filter((file) => endsWithPath(file.name, value));
    const loose = namesakes.filter((file) => endsWithPath(value, file.name));
    const photos: StoredPhoto[] = [];
    for (const file of inFolder.length > 0 ? inFolder : loose) {
      if (!this.#results.has(file)) this.#results.set(file, this.#encode(file));
      const photo = await this.#results.get(file)!;
      if (photo instanceof Flaw) return photo;
      photos.push(photo);
    }
    if (photos.some(({ id }) => id !== photos[0]!.id))
      return new Flaw("photo_ambiguous", { value });
    return photos[0] ?? this.#stored.get(baseKey(value)) ?? new Flaw("photo_missing", { value });
  }

  async #encode(file: SourceFile): Promise<StoredPhoto | Flaw> {
    const value = file.name;
    if (file.size > MAX_PHOTO_BYTES) return new Flaw("photo_too_large", { value });
    const bytes = await file.read().catch(() => undefined);
    if (!bytes) return new Flaw("photo_damaged", { value });

    const exported = this.#stored.get(baseKey(value));
    const onDisk =
      exported && (await readFile(photoPath(this.dataDir, exported.id)).catch(() => {}));
    if (exported && onDisk?.equals(bytes)) return exported;

    try {
      const photo = await encodePhoto(bytes);
      if (this.keeps && !this.#waiting.has(photo.id)) {
        this.#waiting.add(photo.id);
        await writeFile(await this.#waitingPath(photo.id), serialize(photo));
      }
      return { id: photo.id, thumbHash: photo.thumbHash };
    } catch (error) {
      if (error instanceof PhotoRefusal) return new Flaw(error.code, { value });
      throw error;
    }
  }

  async #waitingPath(id: string) {
    return path.join(await (this.#folder ??= mkdtemp(path.join(tmpdir(), "lhf-photos-"))), id);
  }
}
