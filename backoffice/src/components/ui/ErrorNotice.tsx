import type { ReactNode } from "react";
import { useMessages } from "@/hooks/useMessages";
import { Notice } from "./Notice";

type ErrorNoticeProps = { error: Error | null; actions?: ReactNode };

export function ErrorNotice({ error, actions }: ErrorNoticeProps) {
  const { errorText } = useMessages();
  if (!error) return null;
  return (
    <Notice tone="danger" actions={actions}>
      {errorText(error)}
    </Notice>
  );
}
