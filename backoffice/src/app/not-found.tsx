"use client";

import { useTranslation } from "react-i18next";
import { PageHeader } from "@/components/ui/PageHeader";
import { PATHS } from "@/lib/paths";

export default function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <PageHeader
      title={t("errors.not_found")}
      back={{ href: PATHS.rooms, label: t("rooms.title") }}
    />
  );
}
