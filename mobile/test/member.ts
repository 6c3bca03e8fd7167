import AsyncStorage from "@react-native-async-storage/async-storage";
import { roomSummary } from "@/lib/member/roomSummary";
import { takeInterruptedAction } from "@/lib/member/signInProgress";
import { memberSync } from "@/store/memberStore";
import { NOW, ROOMS, VENUES } from "./catalogue";
import { fakeApi } from "./fakeApi";

export const ACCOUNT = {
  id: "7b0c1f0e-5a52-4a8e-9c53-0d6f4f3b2a11",
  email: "ana@example.com",
  phone: null,
  ageConfirmedAt: new Date(NOW).toISOString(),
  createdAt: new Date(NOW).toISOString(),
  isEditor: false,
};
export const CODE = "004217";

export function summaryOf(roomId, more = {}) {
  const room = ROOMS.find(({ id }) => id === roomId);
  const venue = VENUES.find(({ id }) => id === room.venueId);
  return { ...roomSummary({ room, venue }), ...more };
}

/** A favourite, or with more `fields` an agenda entry or a rating, as the server sends it. */
export const recordOf = (roomId, fields = {}) => ({
  id: `${roomId}-record`,
  roomId,
  room: summaryOf(roomId),
  createdAt: ACCOUNT.createdAt,
  updatedAt: ACCOUNT.createdAt,
  ...fields,
});

/** An agenda entry marked "I went" yesterday. */
export const visitTo = (roomId, fields = {}) =>
  recordOf(roomId, {
    plannedAt: "2027-01-06T03:00:00.000Z",
    note: "",
    state: "visited",
    ...fields,
  });

export const ratingOf = (roomId, stars, comment = null) => recordOf(roomId, { stars, comment });

/** An answer of a member call, which always tells the time. */
export const answer = (data, status = 200) => ({
  status,
  data,
  headers: { "x-server-time": new Date().toISOString() },
});

export const refusal = (status, code, fields = undefined) =>
  answer({ code, message: code, fields }, status);

const isMemberCall = ({ path }) => /^\/(me|auth)\b|\/rating$/.test(path);

const LISTS = [
  { name: "favourites", path: /^\/me\/favourites\/?(.*)$/, key: "roomId" },
  { name: "agenda", path: /^\/me\/agenda\/?(.*)$/, key: "id" },
  { name: "ratings", path: /^\/(?:me\/ratings|rooms\/(.*)\/rating)$/, key: "roomId" },
];

function answerFromLists(held, { method, path, query, body }) {
  const list = LISTS.find((candidate) => candidate.path.test(path));
  if (method === "GET") return held[list.name];
  const key = list.path.exec(path)[1] || body[list.key];
  held[list.name] = held[list.name].filter((record) => record[list.key] !== key);
  if (method === "DELETE") return { deleted: true, updatedAt: query.updatedAt };
  const record = recordOf(body.roomId ?? key, { ...body, [list.key]: key });
  held[list.name].push({ ...record, createdAt: body.updatedAt });
  return held[list.name].at(-1);
}

/** Answers member calls from `data`, accepting every write. The real rules are the backend's. */
export function serveMember(data = {}) {
  const preferences = { distanceKm: 10, layout: "list", updatedAt: null };
  const held = { favourites: [], agenda: [], ratings: [], preferences, ...data };
  fakeApi.handle((call) => {
    const { method, path, body } = call;
    if (!isMemberCall(call)) return undefined;
    if (path === "/auth/email-code") {
      if (!body.code) return answer({}, 202);
      return body.code === CODE
        ? answer({ token: "a-token", user: ACCOUNT })
        : refusal(400, "code_wrong");
    }
    if (path === "/auth/sign-out" || (path === "/me" && method === "DELETE")) {
      return answer("", 204);
    }
    if (path === "/me") return answer({ ...ACCOUNT, ...body });
    if (path === "/me/passkeys") return answer([]);
    if (path === "/me/preferences") return answer((held.preferences = body ?? held.preferences));
    return answer(answerFromLists(held, call));
  });
  return held;
}

/** Call before `openApp`: the app then launches signed in. Returns what the server holds. */
export async function beMember(data = {}) {
  await AsyncStorage.setItem("member/account", JSON.stringify({ version: 1, value: ACCOUNT }));
  return serveMember(data);
}

/** Every member call fails until the returned function is called. */
export function loseSignal() {
  let isLost = true;
  fakeApi.handle((call) => {
    if (isLost && isMemberCall(call)) throw new Error("No signal");
  });
  return () => void (isLost = false);
}

afterEach(async () => {
  takeInterruptedAction();
  await memberSync.forgetMember();
});
