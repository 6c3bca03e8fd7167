import type { EditorOverview } from "@lhf/domain/editorApi";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { overviewQuery } from "@/api/session";
import { QueryView } from "@/components/ui/QueryView";
import { OverviewContext } from "@/hooks/useOverview";
import { SidebarShell } from "./SidebarShell";
import { SignInScreen } from "./SignInScreen";

type SessionGateProps = { children: ReactNode };

/** When a session ends, the page stays mounted behind the sign-in, with all that was typed. */
export function SessionGate({ children }: SessionGateProps) {
  const access = useQuery(overviewQuery);
  const [overview, setOverview] = useState<EditorOverview | null>(null);
  if (typeof access.data === "object" && access.data !== overview) setOverview(access.data);
  const lockedOut = typeof access.data === "string" ? access.data : null;

  return (
    <>
      {access.data === undefined && (
        <main className="mx-auto max-w-xl p-6">
          <QueryView query={access}>{() => null}</QueryView>
        </main>
      )}
      {lockedOut && <SignInScreen reason={lockedOut} isResuming={overview !== null} />}
      {overview && (
        <OverviewContext value={overview}>
          <div hidden={lockedOut !== null}>
            <SidebarShell>{children}</SidebarShell>
          </div>
        </OverviewContext>
      )}
    </>
  );
}
