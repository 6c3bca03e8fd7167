import { useEffect } from "react";
import { runMemberSync } from "@/lib/member/lifecycle";

/** Mounted once, after storage has been read. */
export function MemberKeeper() {
  useEffect(() => runMemberSync(), []);
  return null;
}
