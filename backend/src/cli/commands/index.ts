import type { AddCommand } from "../command";
import { editorCommand } from "./editor";

/** Every command but `serve`. */
export const COMMANDS: AddCommand[] = [editorCommand];
