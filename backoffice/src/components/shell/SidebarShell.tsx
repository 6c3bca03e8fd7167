import { BedDouble, Building2, FileSpreadsheet, Menu, Sparkles, X } from "lucide-react";
import { usePathname } from "next/navigation";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GuardedLink } from "@/components/ui/GuardedLink";
import { IconButton } from "@/components/ui/IconButton";
import { PATHS } from "@/lib/paths";
import { BrandMark } from "./BrandMark";
import { DemoNotice } from "./DemoNotice";
import { LanguageButton } from "./LanguageButton";
import { SignOutButton } from "./SignOutButton";

const SECTIONS = [
  { name: "rooms", icon: BedDouble },
  { name: "venues", icon: Building2 },
  { name: "desires", icon: Sparkles },
  { name: "files", icon: FileSpreadsheet },
] as const;

type SidebarShellProps = { children: ReactNode };

export function SidebarShell({ children }: SidebarShellProps) {
  const { t } = useTranslation();
  const current = usePathname().split("/")[1] || "rooms";
  const [isMenuOpen, setMenuOpen] = useState(false);
  return (
    <div className="lg:flex">
      <header className="flex shrink-0 flex-col border-b bg-surface lg:sticky lg:top-0 lg:h-dvh lg:w-64 lg:overflow-y-auto lg:border-b-0 lg:border-r">
        <button
          onClick={() => document.getElementById("content")?.focus()}
          className="fixed left-2 top-2 z-50 -translate-y-20 rounded-lg bg-ink px-4 py-3 text-page focus:translate-y-0"
        >
          {t("shell.skip")}
        </button>
        <div className="flex items-center justify-between px-4 py-2 lg:border-b lg:py-4">
          <BrandMark />
          <div className="lg:hidden">
            <IconButton
              icon={isMenuOpen ? X : Menu}
              label={t("shell.menu")}
              aria-expanded={isMenuOpen}
              onClick={() => setMenuOpen(!isMenuOpen)}
            />
          </div>
        </div>
        <div className={`flex-1 flex-col lg:flex ${isMenuOpen ? "flex" : "hidden"}`}>
          <nav className="flex-1 space-y-1 p-3">
            {SECTIONS.map(({ name, icon: Icon }) => (
              <GuardedLink
                key={name}
                href={PATHS[name]}
                aria-current={name === current ? "page" : undefined}
                onClick={() => setMenuOpen(false)}
                className="flex min-h-11 items-center gap-3 rounded-lg px-3 font-semibold text-muted transition hover:bg-page hover:text-ink aria-[current=page]:bg-tint aria-[current=page]:text-ink"
              >
                <Icon size={18} />
                {t(`${name}.title`)}
              </GuardedLink>
            ))}
          </nav>
          <div className="grid gap-2 border-t p-3">
            <LanguageButton />
            <SignOutButton />
          </div>
        </div>
      </header>
      <main id="content" tabIndex={-1} className="min-w-0 flex-1 p-4 !outline-none lg:p-8">
        <div className="mx-auto max-w-5xl space-y-5">
          <DemoNotice />
          {children}
        </div>
      </main>
    </div>
  );
}
