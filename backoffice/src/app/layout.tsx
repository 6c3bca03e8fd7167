import "@fontsource/inter/latin-400.css";
import "@fontsource/inter/latin-600.css";
import "./globals.css";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { AppProviders } from "@/components/shell/AppProviders";

export const metadata: Metadata = { title: "Editor", robots: { index: false } };

export default function RootLayout({ children }: { children: ReactNode }) {
  return (
    <html lang="en">
      <body className="bg-page text-sm text-ink antialiased">
        <AppProviders>{children}</AppProviders>
      </body>
    </html>
  );
}
