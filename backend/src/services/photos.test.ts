import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import fc from "fast-check";
import sharp from "sharp";
import { thumbHashToAverageRGBA } from "thumbhash";
import { afterEach, beforeEach, describe, expect, it } from "vitest";
import { encodePhoto, MAX_PHOTO_BYTES, photoPath, photosDir, storePhoto } from "./photos";

const plain = (width, height, background = "#cc2040") =>
  sharp({ create: { width, height, channels: 4, background } });
const noisy = (width, height) =>
  sharp({ create: { width, height, channels: 3, noise: { type: "gaussian", sigma: 40 } } });

describe("the photo pipeline", { timeout: 60_000 }, () => {
  let dataDir;
  beforeEach(async () => {
    dataDir = await mkdtemp(path.join(tmpdir(), "photos-"));
  });
  afterEach(() => rm(dataDir, { recursive: true }));

  it("writes three WebP sizes and nothing else, with a ThumbHash of the photo's colour", async () => {
    const { id, thumbHash } = await storePhoto(dataDir, await plain(3000, 2000).jpeg().toBuffer());

    expect(id).toMatch(/^[0-9a-f]{16}$/);
    expect(await readdir(photosDir(dataDir))).toHaveLength(3);
    for (const [size, width] of Object.entries({ thumb: 400, medium: 800, full: 1600 })) {
      const file = await readFile(photoPath(dataDir, id, size));
      expect(await sharp(file).metadata()).toMatchObject({ format: "webp", width });
    }
    const { r, g } = thumbHashToAverageRGBA(Buffer.from(thumbHash, "base64"));
    expect(r).toBeCloseTo(0.8, 1);
    expect(g).toBeCloseTo(0.125, 1);
  });

  it.each(["jpeg", "webp"])(
    "turns a sideways %s upright and drops its metadata",
    async (format) => {
      const sideways = await plain(600, 400)
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD0: { Artist: "Somebody" }, IFD3: { GPSLatitude: "19/1 25/1 0/1" } })
        .toFormat(format)
        .toBuffer();
      expect(sideways.includes("Somebody")).toBe(true);

      const { sizes } = await encodePhoto(sideways);

      expect(await sharp(sizes.full).metadata()).toMatchObject({ width: 400, height: 600 });
      for (const file of Object.values(sizes)) {
        expect((await sharp(file).metadata()).exif).toBeUndefined();
      }
    },
  );

  it("drops whatever trails a WebP's picture", async () => {
    const webp = await plain(60, 40).webp().toBuffer();
    const { sizes } = await encodePhoto(Buffer.concat([webp, Buffer.from("a private note")]));
    expect(sizes.full.includes("private")).toBe(false);
  });

  it("gives an exported photo the same id and bytes again", async () => {
    const side = fc.integer({ min: 1, max: 1900 });
    const format = fc.constantFrom("jpeg", "png", "webp", "gif", "tiff");
    await fc.assert(
      fc.asyncProperty(side, side, format, async (width, height, kind) => {
        const upload = await plain(width, height, "#20608080").toFormat(kind).toBuffer();
        const first = await encodePhoto(upload);
        expect(await encodePhoto(first.sizes.full)).toEqual(first);
      }),
      { seed: 7, numRuns: 8 },
    );
  });

  it("stores one photo sent twice at once", async () => {
    const upload = await noisy(300, 200).png().toBuffer();
    const [one, other] = await Promise.all([1, 2].map(() => storePhoto(dataDir, upload)));
    expect(one).toEqual(other);
    expect(await readdir(photosDir(dataDir))).toHaveLength(3);
  });

  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const cutShort = async (image) => (await image.toBuffer()).subarray(0, 9000);
  it.each([
    ["an empty file", "photo_not_an_image", () => Buffer.alloc(0)],
    ["text", "photo_not_an_image", () => Buffer.from("id,name\n1,Suite")],
    ["an SVG drawing", "photo_not_an_image", () => Buffer.from(svg)],
    ["HEIC", "photo_heic", () => Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic", "latin1")],
    ["over 20 MB", "photo_too_large", () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
    ["over 50 megapixels", "photo_too_many_pixels", () => plain(8000, 6251).jpeg().toBuffer()],
    ["half a JPEG", "photo_damaged", () => cutShort(noisy(600, 400).jpeg())],
    ["half a PNG", "photo_damaged", () => cutShort(noisy(600, 400).png())],
  ])("refuses %s and writes nothing", async (_, code, make) => {
    await expect(storePhoto(dataDir, await make())).rejects.toMatchObject({ code });
    expect(await readdir(dataDir)).toEqual([]);
  });
});
