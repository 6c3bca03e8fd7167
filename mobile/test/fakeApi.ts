import { STANDARD_DESIRES } from "@lhf/domain/desires";
import { AxiosError } from "axios";
import { http } from "@/api/client";
import { dayOf, ROOMS, VENUES } from "./catalogue";

const NOT_FOUND = { status: 404, data: { code: "not_found", message: "Not found" } };

function catalogueAnswer({ path, query }) {
  if (path === "/desires") return { data: STANDARD_DESIRES };
  if (path === "/rooms") return { data: dayOf(query.date) };
  const room = ROOMS.find(({ id }) => path === `/rooms/${id}`);
  const venue = VENUES.find(({ id }) => id === room?.venueId);
  return room ? { data: { date: query.date, demo: false, room, venue } } : NOT_FOUND;
}

/**
 * The server as the screens see it. A handler takes `{ method, path, query, body, headers }` and
 * gives `{ status?, data?, headers? }`, or nothing to pass the call on. One that throws is a lost connection.
 */
export const fakeApi = {
  calls: [] as { method: string; path: string; query: Record<string, string> }[],
  handlers: [] as ((call) => unknown)[],
  handle: (handler) => void fakeApi.handlers.unshift(handler),
  reset() {
    fakeApi.calls = [];
    fakeApi.handlers = [];
  },
};

async function answerTo(call) {
  for (const handler of fakeApi.handlers) {
    const answer = await handler(call);
    if (answer) return answer;
  }
  return catalogueAnswer(call);
}

http.defaults.adapter = async (config) => {
  const [path, search] = config.url.split("?");
  const query = { ...Object.fromEntries(new URLSearchParams(search)), ...config.params };
  const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
  const call = { method: config.method.toUpperCase(), path, query, body, headers: config.headers };
  fakeApi.calls.push(call);
  const aborted = new Promise((_, reject) => config.signal.addEventListener("abort", reject));
  const response = {
    status: 200,
    headers: {},
    config,
    ...(await Promise.race([answerTo(call), aborted])),
  };
  if (config.validateStatus(response.status)) return response;
  throw new AxiosError("Refused", undefined, config, undefined, response);
};
