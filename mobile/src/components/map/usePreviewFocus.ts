export type PreviewActions = {
  venueName: string;
  onTurn: (by: number) => void;
  onClose: () => void;
};

/** Props for the preview's frame. Phones announce it and have no keyboard focus to move. */
export const usePreviewFocus = (_actions: PreviewActions): object => ({});
