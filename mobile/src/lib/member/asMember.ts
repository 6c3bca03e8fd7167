import { router } from "expo-router";
import { memberState } from "@/store/memberStore";
import { openSignIn, type MemberAction } from "./signInProgress";
import { addFavourite } from "./writes";

/** Does `action` now for a member. A guest goes to Account, and it is done once they are back. */
export function asMember(action: MemberAction) {
  const { account, favouriteRoomIds } = memberState();
  if (!account) openSignIn(action);
  else if ("open" in action) router.push(action.open);
  // A guest's account may turn out to hold the room already.
  else if (!favouriteRoomIds.has(action.favourite.id)) void addFavourite(action.favourite);
}
