import type { CityDate } from "@lhf/domain/catalogue";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/ui/Touchable";
import { openRoom } from "@/lib/navigation";

type Props = {
  roomId: string;
  date: CityDate | undefined;
  sentence: string;
  corners: "rounded-xl" | "rounded-2xl";
  className: string;
  children: ReactNode;
};

/** A card's face, under one link to its room that is read aloud as one sentence. */
export function CardLink({ roomId, date, sentence, corners, className, children }: Props) {
  return (
    <>
      <View aria-hidden className={`grow border border-line bg-surface ${corners} ${className}`}>
        {children}
      </View>
      <Touchable
        role="link"
        testID="room-card"
        aria-label={sentence}
        className={`absolute inset-0 active:bg-black/20 ${corners}`}
        onPress={() => openRoom(roomId, date)}
      />
    </>
  );
}
