import Link from "next/link";
import { useRouter } from "next/navigation";
import type { ComponentProps } from "react";
import { useLeaveGuard } from "@/components/shell/LeaveGuardProvider";

type GuardedLinkProps = Omit<ComponentProps<typeof Link>, "href"> & { href: string };

/** A link that asks first when following it would lose unsaved changes. */
export function GuardedLink({ href, ...rest }: GuardedLinkProps) {
  const router = useRouter();
  const { beforeLeaving } = useLeaveGuard();
  return (
    <Link
      {...rest}
      href={href}
      onNavigate={(event) => {
        event.preventDefault();
        beforeLeaving(() => router.push(href));
      }}
    />
  );
}
