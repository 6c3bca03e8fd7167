import { get, useFormState, type FieldError } from "react-hook-form";
import { useMessages } from "@/hooks/useMessages";

export function useFieldProblem(name: string) {
  const { errors } = useFormState({ name });
  const code = (get(errors, name) as FieldError | undefined)?.type;
  return typeof code === "string" ? code : undefined;
}

type FieldProblemProps = { id?: string; code: string | undefined };

export function FieldProblem({ id, code }: FieldProblemProps) {
  const { problemText } = useMessages();
  if (!code) return null;
  return (
    <p id={id} role="alert" className="mt-1 text-xs font-semibold text-danger">
      {problemText(code)}
    </p>
  );
}
