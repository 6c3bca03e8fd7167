import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { brotliDecompressSync } from "node:zlib";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { OperatorError } from "../errors";
import { loadBasemap } from "../services/basemap";
import { createTestApp } from "../testing/testApp";

const folder = mkdtempSync(join(tmpdir(), "basemap-"));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(content) {
  const file = join(folder, "map.geojson");
  writeFileSync(file, typeof content === "string" ? content : JSON.stringify(content));
  return file;
}

const feature = (type, coordinates, properties = null) => ({
  type: "Feature",
  properties,
  geometry: { type, coordinates },
});

describe("the basemap", { timeout: 60_000 }, () => {
  it("is sent compressed with an ETag, and holds the operator's file", async () => {
    const ring = [[-99.1, 19.4, 2240], [-99.100001, 19.4], [-99.2, 19.41234567], [-99.1, 19.4]]; // prettier-ignore
    const features = [
      feature("MultiPolygon", [[ring]]),
      feature("Point", [-99.15, 19.3], { name: "Estadio" }),
      { type: "Feature", properties: {}, geometry: null },
    ];
    const withByteOrderMark = `\ufeff${JSON.stringify({ type: "FeatureCollection", features })}`;
    const server = await createTestApp({ env: { BASEMAP_FILE: saved(withByteOrderMark) } });
    onTestFinished(server.close);
    const get = (headers) => server.app.inject({ url: "/api/v1/basemap", headers });

    const answer = await get({ "accept-encoding": "br" });

    const { outlines, places, avenues, credit } = JSON.parse(
      brotliDecompressSync(answer.rawPayload),
    );
    expect(outlines).toEqual([[[19.4, -99.1], [19.4123, -99.2], [19.4, -99.1]]]); // prettier-ignore
    expect([...places, ...avenues].map(({ name }) => name)).toEqual(
      expect.arrayContaining(["Estadio", "Coyoacán", "Iztapalapa", "Insurgentes", "Viaducto"]),
    );
    expect(credit).toContain("GeoNames");
    expect((await get({ "if-none-match": answer.headers.etag })).statusCode).toBe(304);
  });

  it.each([
    ["does not exist", () => join(folder, "absent.geojson")],
    ["cannot be read", () => folder],
    ["is not JSON", () => saved("<kml/>")],
    ["is not GeoJSON at type", () => saved({ type: "Topology" })],
    ["is not GeoJSON at geometry.coordinates[0]", () => saved(feature("LineString", [1, 2]))],
    ["has nothing in Mexico City", () => saved(feature("Point", [19.4, -99.1]))],
    ["has nothing in Mexico City", () => saved(feature("Point", [486017, 2148700]))],
    ["is larger than 5 MB", () => saved(" ".repeat(5 * 1024 * 1024 + 1))],
  ])("refuses a file that %s", async (problem, makeFile) => {
    const refusal = await loadBasemap(makeFile()).catch((error) => error);
    expect(refusal).toBeInstanceOf(OperatorError);
    expect(refusal.message).toMatch(/^BASEMAP_FILE .+\.$/);
    expect(refusal.message).toContain(problem);
  });
});
