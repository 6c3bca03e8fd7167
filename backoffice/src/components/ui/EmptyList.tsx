import { FileSpreadsheet, SearchX } from "lucide-react";
import { useTranslation } from "react-i18next";
import { PATHS } from "@/lib/paths";
import { Button, buttonClasses } from "./Button";
import { GuardedLink } from "./GuardedLink";

type EmptyListProps = { kind: "rooms" | "venues"; isNarrowed: boolean; onWiden: () => void };

export function EmptyList({ kind, isNarrowed, onWiden }: EmptyListProps) {
  const { t } = useTranslation();
  const Icon = isNarrowed ? SearchX : FileSpreadsheet;
  return (
    <div
      role="status"
      className="flex flex-col items-center gap-2 rounded-xl border bg-surface px-4 py-12 text-center"
    >
      <span className="grid size-12 place-items-center rounded-full bg-tint">
        <Icon size={22} />
      </span>
      <h2 className="text-base font-semibold">
        {t(isNarrowed ? "list.noMatch" : `${kind}.empty`)}
      </h2>
      <p className="mb-2 max-w-sm text-muted">
        {t(isNarrowed ? "list.noMatchHelp" : "list.emptyHelp")}
      </p>
      {isNarrowed ? (
        <Button onClick={onWiden}>{t("list.showAll")}</Button>
      ) : (
        <GuardedLink href={PATHS.files} className={buttonClasses("outline")}>
          {t("list.importSheets")}
        </GuardedLink>
      )}
    </div>
  );
}
