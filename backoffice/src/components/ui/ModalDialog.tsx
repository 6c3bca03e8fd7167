import * as Dialog from "@radix-ui/react-dialog";
import { useState, type ReactNode } from "react";

type ModalDialogProps = {
  title: string;
  description: string;
  onClose: () => void;
  children: ReactNode;
};

/** Open for as long as it is mounted. */
export function ModalDialog({ title, description, onClose, children }: ModalDialogProps) {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  return (
    <Dialog.Root open onOpenChange={onClose}>
      <Dialog.Portal>
        <Dialog.Overlay className="fixed inset-0 z-40 grid place-items-center overflow-y-auto bg-black/40 p-4">
          <Dialog.Content
            onCloseAutoFocus={() => opener?.focus()}
            className="w-full max-w-md space-y-4 rounded-2xl border bg-surface p-5 shadow-xl"
          >
            <div className="space-y-1">
              <Dialog.Title className="text-lg font-semibold">{title}</Dialog.Title>
              <Dialog.Description className="text-muted">{description}</Dialog.Description>
            </div>
            {children}
          </Dialog.Content>
        </Dialog.Overlay>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
