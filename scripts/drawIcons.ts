/** Draws the app's icons and splash marks from one shape and the theme's colours. */
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import tokens from "../theme/tokens.json";
import { ROOT } from "./npm";

const { light, dark } = tokens;

/** A "C" that closes round a point, on a canvas of 100 units. It says "near", and no more. */
const mark = (colour: string, scale: number) =>
  `<g transform="scale(${scale})" fill="${colour}">` +
  `<path d="M19.9-17.3A26 26 0 1 0 19.9 17.3" fill="none" stroke="${colour}" stroke-width="10" stroke-linecap="round"/>` +
  `<circle cx=".5" r="9"/></g>`;

const ground = (cornerRadius = 0) =>
  `<linearGradient id="g" x2="1" y2="1"><stop stop-color="${light.primary}"/><stop offset="1" stop-color="${light["hero-from"]}"/></linearGradient>` +
  `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="url(#g)"/>`;

const svg = (...shapes: string[]) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${shapes.join("")}</svg>\n`;

const picture = (pixels: number, ...shapes: string[]) =>
  sharp(Buffer.from(svg(...shapes)), { density: (72 * pixels) / 100 }).resize(pixels);

// Android shows only the middle two thirds of a launcher icon or a splash mark.
const ANDROID_SCALE = 0.68;

const PICTURES = {
  "assets/icon.png": picture(1024, ground(), mark(light.page, 1)).removeAlpha(),
  "assets/icon-background.png": picture(432, ground()),
  "assets/icon-foreground.png": picture(1024, mark(light.page, ANDROID_SCALE)),
  "assets/splash-light.png": picture(1024, mark(light.primary, ANDROID_SCALE)),
  "assets/splash-dark.png": picture(1024, mark(dark.primary, ANDROID_SCALE)),
  "public/apple-touch-icon.png": picture(180, ground(), mark(light.page, 1)).removeAlpha(),
};

for (const [file, image] of Object.entries(PICTURES)) {
  await image.png({ compressionLevel: 9 }).toFile(join(ROOT, "mobile", file));
}
await writeFile(join(ROOT, "mobile/public/favicon.svg"), svg(ground(22), mark(light.page, 1.1)));
