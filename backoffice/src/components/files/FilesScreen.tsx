import { EXPORT_FORMATS } from "@lhf/domain/importReport";
import { Download } from "lucide-react";
import { useTranslation } from "react-i18next";
import { exportUrl } from "@/api/files";
import { buttonClasses } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { PageHeader } from "@/components/ui/PageHeader";
import { ImportCard } from "./ImportCard";

export function FilesScreen() {
  const { t } = useTranslation();
  return (
    <>
      <PageHeader title={t("files.title")} subtitle={t("files.subtitle")} />
      <ImportCard />
      <Card title={t("files.export")} hint={t("files.exportHint")}>
        <div className="flex flex-wrap gap-3">
          {EXPORT_FORMATS.map((format) => (
            <a key={format} href={exportUrl(format)} download className={buttonClasses("outline")}>
              <Download size={16} />
              {t(`files.download.${format}`)}
            </a>
          ))}
        </div>
      </Card>
    </>
  );
}
