import type { AddCommand } from "../command";
import { addBackup, addRestore } from "./backup";
import { editorCommand } from "./editor";
import { addExport } from "./export";
import { addImport } from "./import";

/** Every command but `serve`. */
export const COMMANDS: AddCommand[] = [addImport, addExport, addBackup, addRestore, editorCommand];
