import { cityDate } from "@lhf/domain/cityTime";
import type { AgendaEntry } from "@lhf/domain/member";
import { visitInstant } from "@lhf/domain/rating";
import { useTranslation } from "react-i18next";
import { formatDate } from "@/i18n/format";
import { useMemberNow } from "@/store/memberStore";

/** "Your visit on Sat 2 Jan" */
export function useVisitLine(visit: AgendaEntry) {
  const { t } = useTranslation();
  const now = useMemberNow();
  const date = cityDate(visitInstant(visit, now));
  const isThisYear = date.slice(0, 4) === cityDate(now).slice(0, 4);
  return t("rating.visitOn", { day: formatDate(t, date, isThisYear ? "day" : "dayAndYear") });
}
