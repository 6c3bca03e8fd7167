import { normaliseEmail } from "@lhf/domain/text";
import { OperatorError } from "../../errors";
import { addEditor, listEditors, removeEditor } from "../../repositories/accounts";
import type { AddCommand } from "../command";

function addressOf(typed: string) {
  const email = normaliseEmail(typed);
  if (!email) throw new OperatorError(`"${typed}" is not an e-mail address.`);
  return email;
}

export const editorCommand: AddCommand = (program, run) => {
  const editor = program.command("editor").description("say who may use the back office");

  editor
    .command("add <email>")
    .description("make this address an editor, whether or not it has an account yet")
    .action((typed: string) =>
      run(async ({ db }, terminal) => {
        const email = addressOf(typed);
        await addEditor(db, email);
        terminal.print(`${email} is an editor, and signs in at /editor with an e-mail code.`);
      }),
    );

  editor
    .command("remove <email>")
    .description("take the role away at once; the account stays")
    .action((typed: string) =>
      run(async ({ db }, terminal) => {
        const email = addressOf(typed);
        if (!(await removeEditor(db, email))) throw new OperatorError(`${email} is not an editor.`);
        terminal.print(`${email} is no longer an editor.`);
      }),
    );

  editor
    .command("list")
    .description("print the editors' addresses")
    .action(() =>
      run(async ({ db }, terminal) => {
        for (const email of await listEditors(db)) terminal.print(email);
      }),
    );
};
