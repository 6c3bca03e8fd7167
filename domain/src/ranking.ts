import type { Listing, RoomSet } from "./matching";

/** One order of an index's listings. */
export type Ranking = { ranked: Listing[]; rankOf: Int32Array };

export function rankingOf(listings: Listing[], positions: number[]): Ranking {
  const rankOf = new Int32Array(positions.length);
  positions.forEach((position, rank) => (rankOf[position] = rank));
  return { ranked: positions.map((position) => listings[position]!), rankOf };
}

const lowestBit = (bits: number) => 31 - Math.clz32(bits & -bits);

/** Marks each wanted room's rank in a second set and reads that back, so nothing is compared. */
export function inRankOrder({ ranked, rankOf }: Ranking, wanted: RoomSet): Listing[] {
  const { words } = wanted;
  const ranks = new Array<number>(Math.ceil(ranked.length / 32)).fill(0);
  for (let word = 0; word < words.length; word++) {
    for (let bits = words[word]! | 0; bits !== 0; bits &= bits - 1) {
      const rank = rankOf[word * 32 + lowestBit(bits)]!;
      ranks[rank >>> 5]! |= 1 << rank;
    }
  }
  const found = new Array<Listing>(wanted.size());
  for (let word = 0, next = 0; word < ranks.length; word++) {
    for (let bits = ranks[word]!; bits !== 0; bits &= bits - 1) {
      found[next++] = ranked[word * 32 + lowestBit(bits)]!;
    }
  }
  return found;
}
