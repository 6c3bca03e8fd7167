import { CircleAlert, CircleCheck, Info, TriangleAlert } from "lucide-react";
import type { ReactNode } from "react";
import { TONE_CLASSES } from "./Badge";

const ICONS = { neutral: Info, good: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

type NoticeProps = { tone: keyof typeof ICONS; actions?: ReactNode; children: ReactNode };

export function Notice({ tone, actions, children }: NoticeProps) {
  const Icon = ICONS[tone];
  return (
    <div
      role={tone === "danger" ? "alert" : "status"}
      className={`flex flex-wrap items-center gap-3 rounded-xl px-4 py-3 ${TONE_CLASSES[tone]}`}
    >
      <div className="flex min-w-0 flex-1 basis-64 gap-3">
        <Icon size={18} className="mt-px shrink-0" />
        <div className="min-w-0 space-y-1 break-words">{children}</div>
      </div>
      {actions && <div className="flex flex-wrap gap-2">{actions}</div>}
    </div>
  );
}
