import { useState } from "react";
import { memberSync, useMember } from "@/store/memberStore";
import type { RefusedChange } from "@/sync/changes";
import type { RatingDraft } from "@/sync/memberRows";

function typedIn(change: RefusedChange, roomId: string) {
  const isRating = change.entity === "rating" && change.op !== "delete";
  return isRating && change.payload.room.id === roomId ? [change] : [];
}

/**
 * What the sheet shows for a room: the unsent draft, else what the server last refused, else the
 * member's rating. Every edit is kept on the device until it is sent or discarded.
 */
export function useRatingDraft(roomId: string) {
  const key = `rating-draft/${roomId}` as const;
  const kept = useMember(({ jottings }) => jottings[key]);
  const saved = useMember(({ ratings }) => ratings.find((rating) => rating.roomId === roomId));
  const refused = useMember((member) =>
    member.refused
      .flatMap((change) => typedIn(change, roomId))
      .filter(({ createdAt }) => !saved || createdAt > saved.updatedAt)
      .pop(),
  );
  const [wasKept] = useState(kept !== undefined);

  const last = refused?.payload ?? saved;
  const start = { stars: last?.stars ?? 0, comment: last?.comment ?? "" };
  const draft = kept ?? start;

  return {
    draft,
    /** The sheet opened on an earlier draft. */
    isResumed: wasKept && kept !== undefined,
    edit(changes: Partial<RatingDraft>) {
      const next = { ...draft, ...changes };
      const isUnchanged = next.stars === start.stars && next.comment === start.comment;
      memberSync.jot(key, isUnchanged ? undefined : next);
    },
    discard: () => memberSync.jot(key, undefined),
  };
}
