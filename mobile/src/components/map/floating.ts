/** The one shadow in the app: on a map, a border alone would read as a street. */
export const FLOATING = { boxShadow: "0 1px 4px rgba(31, 26, 25, 0.28)" };

export const FLOATING_PILL = "rounded-full border border-map-control-line bg-map-pin";
