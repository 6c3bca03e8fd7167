import { hash } from "node:crypto";
import type { FastifyReply } from "fastify";
import { LRUCache } from "lru-cache";
import { encode, encodingFor, type Encoding } from "./encoding";

const MAX_BYTES = 24 * 1024 * 1024;
const BYTES_BESIDE_A_BODY = 1024;

type Answer = { revision: number; etag: string; body: Buffer };

/** A short Buffer is a view of a larger block, all of which the cache would keep uncounted. */
const detached = (bytes: Buffer) => Buffer.from(new Uint8Array(bytes).buffer);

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
    const json = Buffer.from(JSON.stringify(await build()));
    const etag = `W/"${hash("sha1", json, "base64url")}"`;
    // A rating leaves most answers as they were, and those need no second compression.
    const held = answers.peek(key);
    const body = held?.etag === etag ? held.body : detached(await encode(json, encoding));
    const answer = { revision, etag, body };
    answers.set(key, answer);
    return answer;
  }

  return (reply: FastifyReply, name: string, build: () => unknown): void => {
    const encoding = encodingFor(reply.request.headers["accept-encoding"]);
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
