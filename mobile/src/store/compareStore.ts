import type { Room } from "@lhf/domain/catalogue";
import { create } from "zustand";

export const COMPARED = { min: 2, max: 3 };

/** The rooms picked for Compare. They are never saved: the next person to open the app sees none. */
export const useCompareStore = create(() => ({ picked: [] as Room[] }));

export const useIsPicked = (roomId: string) =>
  useCompareStore(({ picked }) => picked.some(({ id }) => id === roomId));

/** Says whether there was space for the room. */
export function pickRoom(room: Room) {
  const others = useCompareStore.getState().picked.filter(({ id }) => id !== room.id);
  if (others.length >= COMPARED.max) return false;
  useCompareStore.setState({ picked: [...others, room] });
  return true;
}

export const unpickRoom = (roomId: string) =>
  useCompareStore.setState(({ picked }) => ({ picked: picked.filter(({ id }) => id !== roomId) }));

export const clearPicks = () => useCompareStore.setState({ picked: [] });
