import { hash } from "node:crypto";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { negotiate } from "@fastify/accept-negotiator";
import type { FastifyReply } from "fastify";
import { LRUCache } from "lru-cache";

const MAX_BYTES = 24 * 1024 * 1024;
const BYTES_BESIDE_A_BODY = 1024;
// The highest quality takes forty times as long for a few per cent.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

const ENCODERS = {
  br: (json: string) => promisify(brotliCompress)(json, BROTLI),
  gzip: (json: string) => promisify(gzip)(json),
  identity: async (json: string) => Buffer.from(json),
};
type Encoding = keyof typeof ENCODERS;
const ENCODINGS = Object.keys(ENCODERS) as Encoding[];

type Answer = { revision: number; etag: string; body: Buffer };

function send(reply: FastifyReply, encoding: Encoding, { etag, body }: Answer) {
  reply.headers({ etag, "cache-control": "no-cache", vary: "accept-encoding" });
  if (reply.request.headers["if-none-match"]?.includes(etag)) return reply.code(304).send();
  if (encoding !== "identity") reply.header("content-encoding", encoding);
  return reply.header("content-type", "application/json; charset=utf-8").send(body);
}

/** Sends JSON that is built and compressed once for each key and revision of its source. */
export function createAnswerCache(source: { revision: number }) {
  const answers = new LRUCache<string, Answer>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ body }) => body.length + BYTES_BESIDE_A_BODY,
  });
  const underWay = new Map<string, Promise<Answer>>();

  async function rebuild(key: string, encoding: Encoding, build: () => unknown) {
    const { revision } = source;
    const json = JSON.stringify(await build());
    const etag = `W/"${hash("sha1", json, "base64url")}"`;
    // A rating leaves most answers as they were, and those need no second compression.
    const held = answers.peek(key);
    const body = held?.etag === etag ? held.body : await ENCODERS[encoding](json);
    const answer = { revision, etag, body };
    answers.set(key, answer);
    return answer;
  }

  return (reply: FastifyReply, name: string, build: () => unknown): void => {
    const accepted = reply.request.headers["accept-encoding"] ?? "";
    const encoding = negotiate(accepted, ENCODINGS) ?? "identity";
    const key = `${encoding} ${name}`;
    const held = answers.get(key);
    if (held?.revision === source.revision) return void send(reply, encoding, held);

    const job = `${source.revision} ${key}`;
    if (!underWay.has(job)) {
      underWay.set(
        job,
        rebuild(key, encoding, build).finally(() => underWay.delete(job)),
      );
    }
    underWay
      .get(job)!
      .then((answer) => void send(reply, encoding, answer))
      .catch((error) => void reply.send(error));
  };
}
