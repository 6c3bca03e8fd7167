import { LAYOUTS } from "@lhf/domain/member";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { tick } from "@/lib/haptics";
import { usePreferencesStore } from "@/store/preferencesStore";

export const LAYOUT_ICONS = { list: "list", grid: "grid-outline", map: "map-outline" } as const;

export function LayoutSwitch() {
  const { t } = useTranslation();
  const chosen = usePreferencesStore((preferences) => preferences.layout);
  return (
    <View
      role="radiogroup"
      aria-label={t("results.layout")}
      className="flex-row rounded-xl bg-page"
    >
      {LAYOUTS.map((layout) => (
        <Touchable
          key={layout}
          role="radio"
          aria-checked={layout === chosen}
          aria-label={t(`results.layouts.${layout}`)}
          className="h-11 w-11 rounded-xl p-1"
          onPress={() => {
            tick();
            usePreferencesStore.setState({ layout });
          }}
        >
          <View
            className={`flex-1 items-center justify-center rounded-lg ${layout === chosen ? "bg-primary" : "bg-page"}`}
          >
            <Icon
              name={LAYOUT_ICONS[layout]}
              size={18}
              tone={layout === chosen ? "on-primary" : "muted"}
            />
          </View>
        </Touchable>
      ))}
    </View>
  );
}
