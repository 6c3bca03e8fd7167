import { LAYOUTS } from "@lhf/domain/member";
import { useTranslation } from "react-i18next";
import { SignOutButton } from "@/components/account/SignOutButton";
import { DistanceSlider } from "@/components/catalogue/DistanceSlider";
import { LAYOUT_ICONS } from "@/components/results/LayoutSwitch";
import { Screen } from "@/components/shell/Screen";
import { ScrollColumn } from "@/components/shell/ScrollColumn";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ChipChoice } from "@/components/ui/ChipChoice";
import { SectionCard } from "@/components/ui/SectionCard";
import { openSignIn } from "@/lib/member/signInProgress";
import { LANGUAGES, useDeviceStore } from "@/store/deviceStore";
import { useIsMember } from "@/store/memberStore";
import { usePreferencesStore } from "@/store/preferencesStore";

/** Each in its own tongue, for someone who cannot read the present one. */
const LANGUAGE_NAMES = { es: "Español", en: "English" };

export function SettingsScreen() {
  const { t } = useTranslation();
  const isMember = useIsMember();
  const chosenLayout = usePreferencesStore(({ layout }) => layout);
  const chosenLanguage = useDeviceStore(({ language }) => language);
  return (
    <Screen title={t("common.drawer.settings")} leading="menu">
      <ScrollColumn>
        <SectionCard title={t("results.limit")} hint={t("settings.distanceHint")}>
          <DistanceSlider />
        </SectionCard>
        <SectionCard title={t("settings.layout")}>
          <ChipChoice
            label={t("settings.layout")}
            values={LAYOUTS}
            chosen={chosenLayout}
            lookOf={(layout) => ({
              icon: LAYOUT_ICONS[layout],
              label: t(`results.layouts.${layout}`),
            })}
            onPick={(layout) => usePreferencesStore.setState({ layout })}
          />
        </SectionCard>
        <SectionCard title={t("settings.language")}>
          <ChipChoice
            label={t("settings.language")}
            values={[...LANGUAGES, null]}
            chosen={chosenLanguage}
            lookOf={(language) => ({
              label: language ? LANGUAGE_NAMES[language] : t("settings.deviceLanguage"),
            })}
            onPick={(language) => useDeviceStore.setState({ language })}
          />
        </SectionCard>
        <AppText tone="muted" className="text-center">
          {t(isMember ? "settings.synced" : "settings.local")}
        </AppText>
        {isMember ? (
          <SignOutButton />
        ) : (
          <Button kind="secondary" label={t("account.signIn")} onPress={() => openSignIn()} />
        )}
      </ScrollColumn>
    </Screen>
  );
}
