import { agendaStateAt, plannedAtProblem } from "@lhf/domain/agenda";
import type { AgendaEntry, AgendaState } from "@lhf/domain/member";
import { MAX_AGENDA_ENTRIES, type AgendaAnswer } from "@lhf/domain/memberApi";
import type { Context } from "../../context";
import { agendaOf, agendaSize, recordSlot, type AgendaRow } from "../../repositories/memberRecords";
import { Refusal } from "../refusals";
import { asMember } from "./account";
import { listAnswer, requireRoom, winnerAnswer } from "./answers";
import { settle, type Change, type Write } from "./changes";

export type AgendaFields = {
  roomId?: string;
  plannedAt?: number;
  note?: string;
  state?: AgendaState;
  keepsTime?: boolean;
};

const detailsAt = (now: number) => (row: AgendaRow) => {
  const plannedAt = row.plannedAt.toISOString();
  return { plannedAt, note: row.note, state: agendaStateAt({ plannedAt, state: row.state }, now) };
};

export const listAgenda = async (context: Context, userId: string): Promise<AgendaEntry[]> =>
  listAnswer(context, await agendaOf(context.db, userId), detailsAt(context.clock.now()));

async function apply(
  context: Context,
  change: Change,
  id: string,
  write: Write<AgendaRow>,
): Promise<AgendaAnswer> {
  const { after } = await asMember(context, change.userId, (tx) =>
    settle(tx, recordSlot(tx, "agenda", change.userId, id), change, write),
  );
  return winnerAnswer(context, after, detailsAt(change.now));
}

export async function saveAgendaEntry(
  context: Context,
  change: Change,
  mode: "create" | "edit",
  id: string,
  fields: AgendaFields,
) {
  if (fields.roomId !== undefined) await requireRoom(context, fields.roomId);
  const { userId } = change;

  return apply(context, change, id, async ({ tx, updatedAt, live, wasDeleted }) => {
    const roomId = fields.roomId ?? live?.roomId;
    const plannedAt = fields.plannedAt ?? live?.plannedAt.getTime();
    if (mode === "edit" && !live && !wasDeleted) return undefined;
    // Part of an entry is not enough to bring a deleted one back.
    if (roomId === undefined || plannedAt === undefined) return undefined;

    // A marker does not say what time its entry had, so an edit cannot be known to have moved it.
    const keepsTime = mode === "edit" && (fields.keepsTime || wasDeleted);
    const previous = keepsTime ? plannedAt : live?.plannedAt.getTime();
    const problem = plannedAtProblem(plannedAt, updatedAt.getTime(), previous);
    if (problem) {
      const message = "plannedAt: a visit cannot be planned in the past.";
      throw new Refusal("invalid", { message, fields: { plannedAt: problem } });
    }
    if (!live && (await agendaSize(tx, userId)) >= MAX_AGENDA_ENTRIES) {
      throw new Refusal("agenda_full");
    }
    return {
      userId,
      id,
      roomId,
      plannedAt: new Date(plannedAt),
      note: fields.note ?? live?.note ?? "",
      state: fields.state ?? live?.state ?? "planned",
      updatedAt,
    };
  });
}

export const deleteAgendaEntry = (context: Context, change: Change, id: string) =>
  apply(context, change, id, "delete");
