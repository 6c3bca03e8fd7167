/** The location interface at a fixed position. Tests change `fixedPlace` to play other cases. */
export const COYOACAN = { lat: 19.35, lon: -99.162 };

const USUAL = {
  permission: "granted",
  switchedOn: true,
  point: COYOACAN as typeof COYOACAN | null,
};
export const fixedPlace = { ...USUAL };
export const resetPlace = () => Object.assign(fixedPlace, USUAL);

export const fixedLocation = {
  permission: async () => fixedPlace.permission,
  askPermission: async () => fixedPlace.permission,
  isSwitchedOn: async () => fixedPlace.switchedOn,
  lastKnown: async () => null,
  current: () =>
    new Promise((resolve) => {
      if (fixedPlace.point) resolve({ ...fixedPlace.point, at: Date.now(), accuracyM: 10 });
    }),
};
