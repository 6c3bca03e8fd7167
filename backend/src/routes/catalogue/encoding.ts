import { promisify } from "node:util";
import { brotliCompress, brotliCompressSync, constants, gzip, gzipSync } from "node:zlib";
import { negotiate } from "@fastify/accept-negotiator";
import pLimit from "p-limit";

const ENCODINGS = ["br", "gzip", "identity"] as const;
export type Encoding = (typeof ENCODINGS)[number];

export const encodingFor = (accepted = ""): Encoding =>
  negotiate(accepted, [...ENCODINGS]) ?? "identity";

const ENCODERS = {
  br: { now: brotliCompressSync, aside: promisify(brotliCompress) },
  gzip: { now: gzipSync, aside: promisify(gzip) },
};
// The highest quality takes forty times as long for a few per cent.
const OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

/** Up to here, compressing takes milliseconds, which is less than a busy server's wait for a thread. */
const SMALL_BYTES = 512 * 1024;
const inTurn = pLimit(2);

/** Few run at once: an encoder takes megabytes, and one rating can spoil hundreds of answers. */
export async function encode(body: Buffer, encoding: Encoding): Promise<Buffer> {
  if (encoding === "identity") return body;
  const { now, aside } = ENCODERS[encoding];
  return body.length <= SMALL_BYTES ? now(body, OPTIONS) : inTurn(() => aside(body, OPTIONS));
}
