import type { Routes } from "../api";
import { accountRoutes } from "./account";
import { agendaRoutes } from "./agenda";
import { favouriteRoutes } from "./favourites";
import { passkeyRoutes } from "./passkeys";
import { ratingRoutes } from "./ratings";
import { signInRoutes } from "./signIn";

export const MEMBER_ROUTES: Routes[] = [
  signInRoutes,
  accountRoutes,
  passkeyRoutes,
  favouriteRoutes,
  agendaRoutes,
  ratingRoutes,
];
