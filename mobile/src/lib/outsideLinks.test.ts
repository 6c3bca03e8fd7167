import fc from "fast-check";
import { callLinks, rideLinks, routeLinks } from "./outsideLinks";

const LUNA = { lat: 19.4326, lon: -99.1446, addressText: "Peña & Niño #45, Col. Juárez" };
const fieldsOf = (link) => Object.fromEntries(new URLSearchParams(link.split("?")[1]));

test.each([
  ["ios", "https://maps.apple.com/?daddr=19.4326,-99.1446&dirflg=d"],
  ["android", "geo:0,0?q=19.4326,-99.1446"],
])("a route on %s goes to Waze, its page, then the device's maps", (platform, deviceMaps) => {
  expect(routeLinks(LUNA, platform)).toEqual([
    "waze://?ll=19.4326,-99.1446&navigate=yes",
    "https://waze.com/ul?ll=19.4326%2C-99.1446&navigate=yes",
    deviceMaps,
  ]);
});

test("any address reaches Uber intact, in a link that needs no further escaping", () => {
  const addresses = fc.string({ unit: "grapheme", minLength: 1 });
  const check = fc.property(addresses, (addressText) => {
    const [inApp, onWeb] = rideLinks({ ...LUNA, addressText }, null);
    expect(fieldsOf(inApp)["dropoff[formatted_address]"]).toBe(addressText);
    expect(JSON.parse(fieldsOf(onWeb)["drop[0]"]).addressLine1).toBe(addressText);
    expect(inApp + onWeb).toMatch(/^[\w%.~!*'():/?&=-]+$/);
  });
  fc.assert(check, { seed: 6, examples: [[LUNA.addressText], ["50% + IVA?"]] });
});

test("Uber's client id is sent only when it is set", () => {
  const idsWith = (clientId) =>
    rideLinks(LUNA, null, clientId).map((link) => fieldsOf(link).client_id);
  expect(idsWith("a1&b")).toEqual(["a1&b", "a1&b"]);
  expect(idsWith(undefined)).toEqual([undefined, undefined]);
});

test("a call dials only the digits", () => {
  expect(callLinks("+52 (55) 5555-0123")).toEqual(["tel:+525555550123"]);
});
