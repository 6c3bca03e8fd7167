import { GuardedLink } from "./GuardedLink";

type RowLinkProps = { href: string; name: string; detail: string };

/** The name in a table row; the whole row follows it. */
export function RowLink({ href, name, detail }: RowLinkProps) {
  return (
    <div className="min-w-0 [overflow-wrap:anywhere]">
      <GuardedLink href={href} prefetch={false} className="text-link after:absolute after:inset-0">
        {name}
      </GuardedLink>
      <p className="text-xs text-muted">{detail}</p>
    </div>
  );
}
