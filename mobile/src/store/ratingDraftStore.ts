import { create } from "zustand";

export type RatingDraft = { stars: number; comment: string };

/** Unsent ratings by member and room, so that closing the sheet loses nothing. */
export const useRatingDrafts = create<Record<string, RatingDraft | undefined>>(() => ({}));
