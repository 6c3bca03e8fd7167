import { Plus } from "lucide-react";
import { buttonClasses } from "./Button";
import { GuardedLink } from "./GuardedLink";

type AddLinkProps = { href: string; label: string };

export function AddLink({ href, label }: AddLinkProps) {
  return (
    <GuardedLink href={href} className={buttonClasses("solid")}>
      <Plus size={16} />
      {label}
    </GuardedLink>
  );
}
