import * as parts from "./parts";

/** A phone has them from the start. A browser has nothing until they are fetched, once `isWanted`. */
export const useGestures = (_isWanted = true): typeof parts | undefined => parts;
