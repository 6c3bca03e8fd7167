import tokens from "@lhf/theme/tokens.json";
import { useColorScheme } from "react-native";

export type ColourRole = keyof typeof tokens.light;

/** The tokens behind the Tailwind classes, for props that take a colour. */
export const useColours = () => tokens[useColorScheme() === "dark" ? "dark" : "light"];
