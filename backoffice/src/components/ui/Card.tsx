import { useId, type ReactNode } from "react";

type CardProps = { title: string; hint?: string; action?: ReactNode; children: ReactNode };

export function Card({ title, hint, action, children }: CardProps) {
  const titleId = useId();
  return (
    <section
      aria-labelledby={titleId}
      className="min-w-0 space-y-4 rounded-xl border bg-surface p-4 sm:p-5"
    >
      <div className="flex flex-wrap items-start justify-between gap-3">
        <div className="min-w-0 flex-1 basis-48">
          <h2 id={titleId} className="text-base font-semibold">
            {title}
          </h2>
          {hint && <p className="mt-0.5 text-muted">{hint}</p>}
        </div>
        {action}
      </div>
      {children}
    </section>
  );
}
