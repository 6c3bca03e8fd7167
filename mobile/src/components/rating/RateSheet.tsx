import type { Rating } from "@lhf/domain/member";
import { ratingGate } from "@lhf/domain/rating";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ApiError } from "@/api/client";
import { SheetRoute } from "@/components/ui/Sheet";
import { SheetFrame } from "@/components/ui/SheetFrame";
import { Skeleton } from "@/components/ui/Skeleton";
import { useMemberScreen } from "@/hooks/useMemberScreen";
import { useRoomSummary } from "@/hooks/useRoomSummary";
import { openSignIn } from "@/lib/member/signInProgress";
import { goBack } from "@/lib/navigation";
import { memberSync, useIsMember, useMember, useMemberNow } from "@/store/memberStore";
import { DeleteRatingSheet } from "./DeleteRatingSheet";
import { RateFrame } from "./RateFrame";
import { RatingForm } from "./RatingForm";
import { RatingRefusal } from "./RatingRefusal";

type Props = { roomId: string; onDelete?: () => void };

/** The form, or what stands before it. A link may bring anyone here, for any room. */
function RateContent({ roomId, onDelete }: Props) {
  const { t } = useTranslation();
  const { room, error, retry } = useRoomSummary(roomId);
  const isMember = useIsMember();
  const agenda = useMember((member) => member.agenda);
  const loaded = useMember((member) => member.loaded);
  const stalled = useMember((member) => member.stalled);
  const gate = ratingGate(
    agenda.filter((entry) => entry.roomId === roomId),
    useMemberNow(),
  );

  if (gate.allowed) return <RatingForm key={roomId} visit={gate.visit} onDelete={onDelete} />;
  if (error instanceof ApiError && [400, 404].includes(error.status)) {
    return (
      <RateFrame title={t("member.unavailable")} subtitle={t("sync.reasons.room_not_found")} />
    );
  }
  if (!isMember) {
    return (
      <RateFrame
        title={t("rating.signInFirst")}
        subtitle={t("rating.signInHint")}
        action={{ label: t("account.signIn"), onPress: () => openSignIn() }}
      />
    );
  }
  if (loaded && room) return <RatingRefusal room={room} gate={gate} onDelete={onDelete} />;
  if (loaded ? error : stalled) {
    return (
      <RateFrame
        title={t("rating.notLoaded")}
        subtitle={t("catalogue.unreachableHint")}
        action={{
          label: t("common.retry"),
          onPress: loaded ? retry : () => void memberSync.refresh(),
        }}
      />
    );
  }
  return (
    <RateFrame title={t("rating.loading")}>
      <Skeleton className="h-20" />
    </RateFrame>
  );
}

export function RateSheet() {
  const { t } = useTranslation();
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const own = useMember(({ ratings }) => ratings.find((rating) => rating.roomId === roomId));
  const [toDelete, setToDelete] = useState<Rating>();
  const keepRating = () => setToDelete(undefined);
  useMemberScreen();
  return (
    <SheetRoute label={t("agenda.rate")} onClose={toDelete ? keepRating : goBack}>
      {toDelete ? (
        <DeleteRatingSheet
          frame={SheetFrame}
          rating={toDelete}
          onClose={keepRating}
          onConfirmed={goBack}
        />
      ) : (
        <RateContent roomId={roomId} onDelete={own && (() => setToDelete(own))} />
      )}
    </SheetRoute>
  );
}
