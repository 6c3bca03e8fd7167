import type { EditorOverview } from "@lhf/domain/editorApi";
import { createContext, use } from "react";

export const OverviewContext = createContext<EditorOverview | null>(null);

export const useOverview = () => use(OverviewContext)!;
