import { PAGE_SIZE } from "@lhf/domain/editorApi";
import { ChevronLeft, ChevronRight } from "lucide-react";
import { useTranslation } from "react-i18next";
import { useLocale } from "@/hooks/useLocale";
import { IconButton } from "./IconButton";

type PagerProps = { page: number; total: number; onPage: (page: number) => void };

export function Pager({ page, total, onPage }: PagerProps) {
  const { t } = useTranslation();
  const { formatCount } = useLocale();
  const last = Math.min(total, page * PAGE_SIZE);
  return (
    <div className="flex items-center gap-1">
      <p role="status" className="flex-1 text-muted">
        {t("list.range", {
          first: formatCount((page - 1) * PAGE_SIZE + 1),
          last: formatCount(last),
          total: formatCount(total),
        })}
      </p>
      <IconButton
        icon={ChevronLeft}
        label={t("list.previous")}
        disabled={page <= 1}
        onClick={() => onPage(page - 1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t("list.next")}
        disabled={last >= total}
        onClick={() => onPage(page + 1)}
      />
    </div>
  );
}
