import { useMember } from "@/store/memberStore";
import { useOnline } from "./useOnline";

/** Whether changes are really waiting. On a good signal they pass too quickly to be worth a word. */
export function useIsHeldUp() {
  const isOnline = useOnline();
  return useMember(({ stalled }) => stalled) || !isOnline;
}
