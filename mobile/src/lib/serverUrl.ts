import { Platform } from "react-native";

// The web app is served by its own backend; a phone is told the address when it is built.
const ORIGIN =
  Platform.OS === "web" ? "" : (process.env.EXPO_PUBLIC_API_URL ?? "").replace(/\/$/, "");

export const serverUrl = (path: string) => `${ORIGIN}${path}`;

export const API_URL = serverUrl("/api/v1");
