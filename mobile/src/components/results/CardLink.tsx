import type { CityDate } from "@lhf/domain/catalogue";
import type { ReactNode } from "react";
import { Touchable } from "@/components/ui/Touchable";
import { openRoom } from "@/lib/navigation";

type Props = {
  roomId: string;
  date: CityDate | undefined;
  sentence: string;
  className: string;
  children: ReactNode;
};

/** A card's face: one link to its room, read aloud as one sentence. Its buttons lie over it. */
export function CardLink({ roomId, date, sentence, className, children }: Props) {
  return (
    <Touchable
      role="link"
      testID="room-card"
      aria-label={sentence}
      className={`grow border border-line bg-surface ${className}`}
      onPress={() => openRoom(roomId, date)}
    >
      {children}
    </Touchable>
  );
}
