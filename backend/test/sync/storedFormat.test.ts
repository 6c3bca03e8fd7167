import { expect, test } from "vitest";
import sample from "../../../mobile/src/sync/samples/member-rows-v1.json";
import { Device } from "./device";
import { startBackend } from "./world";

const backend = await startBackend();
const open = (rows) => new Device(backend, new Map(Object.entries(rows))).launch();

test("rows stored in version 1 open with their records, queue and refusals", async () => {
  expect((await open(sample)).state).toMatchObject({
    account: { email: "ana@example.mx" },
    clockOffsetMs: 5000,
    favourites: [{ room: { name: "Suite Vapor" }, waiting: true }],
    agenda: [{ note: "Flores y vino", state: "visited" }],
    ratings: [{ stars: 4, comment: "Tranquila", room: { name: "Suite Luna" } }],
    preferences: { distanceKm: 5, layout: "map" },
    pending: [{ op: "delete" }, { op: "create" }, { entity: "agenda" }, { entity: "preferences" }],
    refused: [{ payload: { comment: "Sin visita" }, refusal: { code: "rating_not_allowed" } }],
    jottings: {
      "rating-draft/luna-jacuzzi": { stars: 0, comment: "A medias" },
      "dismissed-visits": ["218c3a4e-9378-46bf-b3c6-3cf881a5ed2b"],
    },
  });
});

test.each([
  ["damaged", '{"version":1,"val'],
  ["from a later release", '{"version":2,"value":{}}'],
])("a row that is %s is left alone and costs no other", async (_name, text) => {
  const key = Object.keys(sample).findLast((name) => name.startsWith("member/change/"));
  const device = await open({ ...sample, [key]: text });
  expect(device.state.pending).toHaveLength(3);
  expect(device.stored.get(key)).toBe(text);
});
