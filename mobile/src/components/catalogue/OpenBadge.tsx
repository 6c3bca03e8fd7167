import type { OpenState } from "@lhf/domain/hours";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/Badge";
import { formatOpenState } from "@/i18n/format";

export const OPEN_TONES = {
  allDay: "open",
  closes: "open",
  opens: "warning",
  unlisted: "ink",
} as const;

export function OpenBadge({ state }: { state: OpenState }) {
  const { t } = useTranslation();
  return <Badge label={formatOpenState(t, state)} tone={OPEN_TONES[state.kind]} />;
}
