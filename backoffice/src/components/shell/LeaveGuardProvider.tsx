import { createContext, use, useEffect, useId, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";

type LeaveGuard = {
  /** The forms that hold unsaved changes. */
  unsaved: Set<string>;
  /** Runs `leave` at once, or after a question when it would lose something. */
  beforeLeaving: (leave: () => void) => void;
};

const LeaveGuardContext = createContext<LeaveGuard | null>(null);

export const useLeaveGuard = () => use(LeaveGuardContext)!;

export function useUnsavedChanges(isUnsaved: boolean) {
  const { unsaved } = useLeaveGuard();
  const form = useId();
  useEffect(() => {
    if (isUnsaved) unsaved.add(form);
    return () => void unsaved.delete(form);
  }, [isUnsaved, unsaved, form]);
}

export function LeaveGuardProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [held, setHeld] = useState<{ leave: () => void } | null>(null);
  const guard = useMemo<LeaveGuard>(() => {
    const unsaved = new Set<string>();
    return { unsaved, beforeLeaving: (leave) => (unsaved.size ? setHeld({ leave }) : leave()) };
  }, []);

  useEffect(() => {
    const listening = new AbortController();
    let agreedEntry: string | undefined;
    const holdUnload = (event: Event) => guard.unsaved.size > 0 && event.preventDefault();
    // The browser's Back and Forward stay inside the page, so they fire no `beforeunload`.
    const holdTraversal = (event: NavigateEvent) => {
      const { key } = event.destination;
      const isAgreed = key === agreedEntry;
      agreedEntry = undefined;
      if (event.navigationType !== "traverse" || !event.cancelable) return;
      if (isAgreed || guard.unsaved.size === 0) return;
      event.preventDefault();
      guard.beforeLeaving(() => {
        agreedEntry = key;
        window.navigation.traverseTo(key);
      });
    };
    window.addEventListener("beforeunload", holdUnload, listening);
    window.navigation?.addEventListener("navigate", holdTraversal, listening);
    return () => listening.abort();
  }, [guard]);

  const stay = () => setHeld(null);
  return (
    <LeaveGuardContext value={guard}>
      {children}
      {held && (
        <ConfirmDialog
          title={t("leave.title")}
          description={t("leave.text")}
          cancelLabel={t("leave.stay")}
          confirmLabel={t("leave.discard")}
          onClose={stay}
          onConfirm={() => {
            stay();
            held.leave();
          }}
        />
      )}
    </LeaveGuardContext>
  );
}
