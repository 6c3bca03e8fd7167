"use client";

import { QueryClientProvider } from "@tanstack/react-query";
import { useState, useSyncExternalStore, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { Toaster } from "sonner";
import { createQueryClient } from "@/api/queryClient";
import { createI18n } from "@/i18n";
import { LeaveGuardProvider } from "./LeaveGuardProvider";
import { SessionGate } from "./SessionGate";

type AppProvidersProps = { children: ReactNode };

function BrowserApp({ children }: AppProvidersProps) {
  const [queryClient] = useState(createQueryClient);
  const [i18n] = useState(createI18n);
  return (
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <LeaveGuardProvider>
          <SessionGate>{children}</SessionGate>
        </LeaveGuardProvider>
        <Toaster
          position="top-center"
          toastOptions={{
            unstyled: true,
            className:
              "flex w-full items-center gap-2 rounded-xl bg-ink px-4 py-3 font-sans text-sm text-page shadow-lg",
          }}
        />
      </QueryClientProvider>
    </I18nextProvider>
  );
}

const neverChanges = () => () => {};

/** Language, session and address are known only in the browser, so the exported HTML is empty. */
export function AppProviders({ children }: AppProvidersProps) {
  const isInBrowser = useSyncExternalStore(
    neverChanges,
    () => true,
    () => false,
  );
  return isInBrowser && <BrowserApp>{children}</BrowserApp>;
}
