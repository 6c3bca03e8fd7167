import { usePathname } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Strip } from "@/components/ui/Strip";
import { useIsHeldUp } from "@/hooks/useIsHeldUp";
import { useOnline } from "@/hooks/useOnline";
import { openSignIn } from "@/lib/member/signInProgress";
import { memberSync, useMember } from "@/store/memberStore";
import { RefusalsSheet } from "./RefusalsSheet";

function RefusedStrip({ count }: { count: number }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Strip
        tone="danger"
        icon="alert-circle-outline"
        message={t("sync.refused", { count })}
        action={{ label: t("sync.review"), onPress: () => setIsOpen(true) }}
      />
      {isOpen && <RefusalsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function PausedStrip({ count }: { count: number }) {
  const { t } = useTranslation();
  // Account says it at length.
  if (["/account", "/sign-in"].includes(usePathname())) return null;
  return (
    <Strip
      tone="warning"
      icon="lock-closed-outline"
      message={t("sync.waiting", { count })}
      action={{ label: t("account.signIn"), onPress: () => openSignIn() }}
    />
  );
}

/** Says what is waiting or was refused. */
export function QueueStrip() {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const isHeldUp = useIsHeldUp();
  const waiting = useMember(({ pending }) => (isHeldUp ? pending.length : 0));
  const refused = useMember((member) => member.refused.length);
  const paused = useMember((member) => member.paused);
  const retry = { label: t("common.retry"), onPress: () => void memberSync.send() };
  return (
    <>
      {waiting > 0 && (
        <Strip
          icon="cloud-upload-outline"
          message={t("sync.waiting", { count: waiting })}
          action={isOnline ? retry : undefined}
        />
      )}
      {refused > 0 && <RefusedStrip count={refused} />}
      {paused > 0 && <PausedStrip count={paused} />}
    </>
  );
}
