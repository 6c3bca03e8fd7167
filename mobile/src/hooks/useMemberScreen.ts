import { useFocusEffect } from "expo-router";
import { enterMemberScreen } from "@/lib/member/lifecycle";

/** For screens of the member's own data: fetches it on focus, and a 401 then opens Account. */
export function useMemberScreen() {
  useFocusEffect(enterMemberScreen);
}
