import { BedDouble } from "lucide-react";
import { useTranslation } from "react-i18next";

export function BrandMark() {
  const { t } = useTranslation();
  return (
    <div className="flex items-center gap-3">
      <span className="grid size-10 place-items-center rounded-xl bg-primary text-on-primary">
        <BedDouble size={20} />
      </span>
      <p>
        <span className="block text-base font-semibold leading-tight">{t("shell.name")}</span>
        <span className="text-xs text-muted">{t("shell.city")}</span>
      </p>
    </div>
  );
}
