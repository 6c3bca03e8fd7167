import { useTranslation } from "react-i18next";
import { Screen } from "@/components/shell/Screen";
import { ScrollColumn } from "@/components/shell/ScrollColumn";
import { AppText } from "@/components/ui/AppText";
import { SectionCard } from "@/components/ui/SectionCard";

const TOPICS = ["kept", "position", "others", "device", "deleting"] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("privacy.title")} leading="back">
      <ScrollColumn>
        {TOPICS.map((topic) => (
          <SectionCard key={topic} title={t(`privacy.${topic}.title`)}>
            <AppText>{t(`privacy.${topic}.text`)}</AppText>
          </SectionCard>
        ))}
      </ScrollColumn>
    </Screen>
  );
}
