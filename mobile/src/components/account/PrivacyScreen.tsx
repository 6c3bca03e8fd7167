import { useTranslation } from "react-i18next";
import { Screen } from "@/components/shell/Screen";
import { ScrollColumn } from "@/components/shell/ScrollColumn";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { SectionCard } from "@/components/ui/SectionCard";
import { goBack } from "@/lib/navigation";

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
        <Button kind="secondary" label={t("common.close")} onPress={goBack} />
      </ScrollColumn>
    </Screen>
  );
}
