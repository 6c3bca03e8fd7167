import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { dayQuery } from "@/api/catalogue";
import { Strip } from "@/components/ui/Strip";
import { useOnline } from "@/hooks/useOnline";
import { useToday } from "@/store/clockStore";

export function OfflineStrip() {
  const { t } = useTranslation();
  const isOnline = useOnline();
  // On weak signal the phone says it is online while every call times out.
  const { isRefetchError } = useQuery({
    ...dayQuery(useToday()),
    refetchOnMount: false,
    retryOnMount: false,
  });
  if (isOnline && !isRefetchError) return null;
  return <Strip tone="warning" icon="cloud-offline-outline" message={t("common.offline")} />;
}
