import { STARS } from "@lhf/domain/rating";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { tick } from "@/lib/haptics";

type Props = { value: number; onChange: (stars: number) => void };

const STEPS: Record<string, number> = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };
const IS_WEB = Platform.OS === "web";

/** One stop for Tab; the arrow keys then choose. `value` is 0 until a star is chosen. */
export function StarInput({ value, onChange }: Props) {
  const { t } = useTranslation();
  const chosen = STARS.find((stars) => stars === value);

  function choose(stars: number) {
    tick();
    onChange(stars);
  }

  function onKeyDown(event: KeyboardEvent) {
    const step = STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    const radios = [...(event.currentTarget as HTMLElement).children] as HTMLElement[];
    const next =
      (radios.indexOf(event.target as HTMLElement) + step + radios.length) % radios.length;
    radios[next]?.focus();
    choose(next + 1);
  }

  return (
    <View className="gap-0.5">
      <View
        role="radiogroup"
        aria-label={t("rating.stars")}
        className="flex-row justify-center"
        {...(IS_WEB && { onKeyDown })}
      >
        {STARS.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-checked={stars === chosen}
            aria-label={t("rating.spoken", { stars, word: t(`rating.words.${stars}`) })}
            tabIndex={IS_WEB && stars !== (chosen ?? 1) ? -1 : 0}
            className="h-14 w-14 items-center justify-center rounded-xl"
            onPress={() => choose(stars)}
          >
            <View
              className="web:motion-safe:transition-transform"
              style={{ transform: [{ scale: stars === chosen ? 1.15 : 1 }] }}
            >
              <Icon name={stars <= value ? "star" : "star-outline"} size={40} tone="star" />
            </View>
          </Touchable>
        ))}
      </View>
      <AppText
        aria-hidden
        size="name"
        strong={chosen !== undefined}
        tone={chosen ? "ink" : "muted"}
        className="text-center"
      >
        {chosen ? t(`rating.words.${chosen}`) : t("rating.pick")}
      </AppText>
    </View>
  );
}
