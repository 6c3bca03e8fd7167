import { randomBytes } from "node:crypto";
import { brotliDecompressSync, gunzipSync } from "node:zlib";
import { expect, test } from "vitest";
import { encode } from "./encoding";

const DECODERS = { br: brotliDecompressSync, gzip: gunzipSync, identity: (bytes) => bytes };

test.each(Object.keys(DECODERS))("small and large %s bodies made at once read back", async (as) => {
  const bodies = [0, 100, 600_000, 600_001, 600_002].map((size) => randomBytes(size));
  const encoded = await Promise.all(bodies.map((body) => encode(body, as)));
  expect(encoded.map((bytes, at) => bodies[at].equals(DECODERS[as](bytes)))).not.toContain(false);
});
