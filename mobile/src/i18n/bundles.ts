import { account } from "./texts/account";
import { agenda } from "./texts/agenda";
import { catalogue } from "./texts/catalogue";
import { common } from "./texts/common";
import { compare } from "./texts/compare";
import { favourites } from "./texts/favourites";
import { home } from "./texts/home";
import { member } from "./texts/member";
import { map } from "./texts/map";
import { onboarding } from "./texts/onboarding";
import { position } from "./texts/position";
import { privacy } from "./texts/privacy";
import { rating } from "./texts/rating";
import { results } from "./texts/results";
import { room } from "./texts/room";
import { settings } from "./texts/settings";
import { sync } from "./texts/sync";

/** A text's key starts with its bundle's name: `home.question`. */
export const bundles = {
  account,
  agenda,
  catalogue,
  common,
  compare,
  favourites,
  home,
  member,
  map,
  onboarding,
  position,
  privacy,
  rating,
  results,
  room,
  settings,
  sync,
};
