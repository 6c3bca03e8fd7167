import type { AddCommand } from "../command";

const listed = (counts: Record<string, number>) =>
  Object.entries(counts)
    .map(([what, count]) => `${what}: ${count}`)
    .join(", ");

export const addBackup: AddCommand = (program, run) =>
  void program
    .command("backup")
    .description("save the catalogue, its photos and members' data in one file")
    .argument("<file>", "a new file, such as rooms.tar.gz")
    .option("--overwrite", "replace the file if it exists", false)
    .action((typed: string, options: { overwrite: boolean }) =>
      run(async (context, terminal) => {
        const { backUp } = await import("../../backup/backUp");
        const file = terminal.path(typed);
        const { counts, missingPhotos } = await backUp(context, file, options);
        terminal.print(`Saved ${file} (${listed(counts)}).`);
        terminal.print("It holds members' private data. Delete it within 30 days.");
        if (missingPhotos.length === 0) return;
        terminal.report(
          `Photo files missing from the backup: ${missingPhotos.length}, such as ${missingPhotos[0]}. Check DATA_DIR.`,
        );
        return 1;
      }),
    );

export const addRestore: AddCommand = (program, run) =>
  void program
    .command("restore")
    .description("fill an empty installation from a backup, all or nothing")
    .argument("<file>", "a backup of either kind of database")
    .option("--replace", "erase the catalogue and accounts that are here", false)
    .action((typed: string, options: { replace: boolean }) =>
      run(async (context, terminal) => {
        const { restore } = await import("../../backup/restore");
        const { createdAt, counts } = await restore(context, terminal.path(typed), options);
        terminal.print(`Restored the backup of ${createdAt} (${listed(counts)}).`);
        terminal.print("Members and editors must sign in again.");
      }),
    );
