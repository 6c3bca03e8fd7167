import { ArrowLeft } from "lucide-react";
import type { ReactNode } from "react";
import { GuardedLink } from "./GuardedLink";

type PageHeaderProps = {
  title: string;
  subtitle?: ReactNode;
  back?: { href: string; label: string };
  action?: ReactNode;
};

export function PageHeader({ title, subtitle, back, action }: PageHeaderProps) {
  return (
    <div className="flex flex-wrap items-end justify-between gap-3">
      <div className="min-w-0 flex-1 basis-48">
        {back && (
          <GuardedLink
            href={back.href}
            className="text-link -mt-3 inline-flex min-h-11 items-center gap-1.5 text-muted"
          >
            <ArrowLeft size={16} />
            {back.label}
          </GuardedLink>
        )}
        <h1 className="break-words text-2xl font-semibold tracking-tight">{title}</h1>
        {subtitle && <p className="mt-1 text-muted">{subtitle}</p>}
      </div>
      {action}
    </div>
  );
}
