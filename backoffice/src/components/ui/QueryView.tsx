import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { ErrorNotice } from "./ErrorNotice";

type QueryViewProps<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** A skeleton, then the data or an error with Retry. A failed refresh never unmounts a form. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (query.error) {
    const retry = <Button onClick={() => query.refetch()}>{t("common.retry")}</Button>;
    return <ErrorNotice error={query.error} actions={retry} />;
  }
  return (
    <div
      role="progressbar"
      aria-label={t("common.loading")}
      className="space-y-3 motion-safe:animate-pulse"
    >
      {[0, 1, 2, 3].map((row) => (
        <div key={row} className="h-14 rounded-xl bg-line" />
      ))}
    </div>
  );
}
