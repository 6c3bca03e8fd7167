import { catalogue } from "./texts/catalogue";
import { common } from "./texts/common";
import { home } from "./texts/home";
import { onboarding } from "./texts/onboarding";
import { position } from "./texts/position";
import { results } from "./texts/results";

/** A text's key starts with its bundle's name: `home.question`. */
export const bundles = {
  catalogue,
  common,
  home,
  onboarding,
  position,
  results,
};
