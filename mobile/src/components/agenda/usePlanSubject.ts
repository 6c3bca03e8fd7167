import { plannedInstant } from "@lhf/domain/agenda";
import type { AgendaEntry, RoomSummary } from "@lhf/domain/member";
import { useState } from "react";
import { useRoomSummary } from "@/hooks/useRoomSummary";
import { newId } from "@/lib/ids";
import type { PlanParams } from "@/lib/member/routes";
import { memberSync, useMember } from "@/store/memberStore";
import { draftAt, newDraft, type PlanDraft } from "./planDraft";

/** What the editor was opened on. `entry` is absent for a new visit. */
export type PlanSubject = {
  memberId: string;
  id: string;
  room: RoomSummary;
  entry?: AgendaEntry;
  draft: PlanDraft;
};

/** Once found, the subject stays, so that neither a sync nor an ended session takes typed text. */
export function usePlanSubject(params: PlanParams) {
  const memberId = useMember(({ account }) => account?.id);
  const change = useMember(({ refused }) => refused.find(({ id }) => id === params.refused));
  const typed = change?.entity === "agenda" && change.op !== "delete" ? change.payload : undefined;
  const entryId = typed?.id ?? params.entry;
  const entry = useMember(({ agenda }) => agenda.find(({ id }) => id === entryId));
  const { room: named, error, retry } = useRoomSummary(params.roomId);
  const [subject, setSubject] = useState<PlanSubject>();

  const source = typed ?? entry;
  const room = source?.room ?? named;
  if (!subject && memberId && room) {
    const draft = source
      ? draftAt(plannedInstant(source), source.note)
      : newDraft(memberSync.now(), params.date);
    setSubject({ memberId, id: source?.id ?? newId(), room, entry, draft });
  }
  return { subject, error, retry };
}
