import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/Badge";
import { useIsHeldUp } from "@/hooks/useIsHeldUp";

export function WaitingBadge() {
  const { t } = useTranslation();
  return useIsHeldUp() ? <Badge label={t("member.waiting")} /> : null;
}
