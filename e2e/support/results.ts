import type { Page } from "@playwright/test";
import { expect, FIXTURE_POSITION } from "./test";

/** For `test.use`: location is allowed, and the user is at the fixtures' origin. */
export const AT_THE_ZOCALO = {
  permissions: ["geolocation"],
  geolocation: { latitude: FIXTURE_POSITION.lat, longitude: FIXTURE_POSITION.lon },
};

export const chip = (page: Page, label: string) =>
  page.getByRole("checkbox", { name: new RegExp(`^${label}(,|$)`) });

/** What each card reads aloud, in the order on screen. Recycled cards are in no order in the page. */
export const cardSentences = (page: Page) =>
  page.getByTestId("room-card").evaluateAll((cards) =>
    cards
      .map((card) => ({ box: card.getBoundingClientRect(), sentence: card.ariaLabel ?? "" }))
      .filter(({ box }) => box.width > 0)
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ sentence }) => sentence),
  );

export const cardNames = async (page: Page) =>
  (await cardSentences(page)).map((sentence) => sentence.split(",")[0]);

/** The cards take up a position one paint after the header does. */
export const waitForDistances = (page: Page) =>
  expect(page.getByTestId("room-card").first()).toHaveAccessibleName(/\d\u00a0km/);
