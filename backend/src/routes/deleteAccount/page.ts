import { LANGUAGES, type Language } from "@lhf/domain/memberApi";
import tokens from "@lhf/theme/tokens.json";
import { NEUTRAL_NAME } from "../../config/signInSettings";
import { TEXTS } from "./texts";

const colours = (scheme: keyof typeof tokens) =>
  (["page", "surface", "line", "ink", "muted", "primary", "on-primary"] as const)
    .map((role) => `--${role}: ${tokens[scheme][role]};`)
    .join(" ");

const STYLE = `
:root { color-scheme: light dark; ${colours("light")} }
@media (prefers-color-scheme: dark) { :root { ${colours("dark")} } }
body { max-width: 34rem; margin: auto; padding: 0.5rem 1rem 1.5rem; background: var(--page);
  color: var(--ink); font: 1rem/1.5 Inter, system-ui, sans-serif; }
header { display: flex; align-items: center; justify-content: space-between; font-weight: 600; }
h1 { margin: 1rem 0 0.25rem; font-size: 1.5rem; }
h2 { margin: 1.5rem 0 0.25rem; font-size: 1rem; }
p { margin: 0 0 0.75rem; color: var(--muted); }
section { margin-top: 1rem; padding: 1rem; border: 1px solid var(--line); border-radius: 12px;
  background: var(--surface); }
ol { display: grid; gap: 0.75rem; margin: 0 0 1rem; padding-left: 1.5rem; }
a { display: inline-flex; align-items: center; min-height: 48px; color: var(--primary); }
a:active { opacity: 0.7; }
section a { display: flex; justify-content: center; border-radius: 12px; font-weight: 600;
  background: var(--primary); color: var(--on-primary); text-decoration: none; }`;

export function deleteAccountPage(language: Language) {
  const text = TEXTS[language];
  const otherLanguages = LANGUAGES.filter((other) => other !== language).map(
    (other) => `<a href="?lang=${other}" lang="${other}">${TEXTS[other].language}</a>`,
  );
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${text.title} · ${NEUTRAL_NAME}</title>
  <link rel="icon" href="data:,">
  <style>${STYLE}</style>
</head>
<body>
  <header>${NEUTRAL_NAME} ${otherLanguages.join(" ")}</header>
  <main>
    <h1>${text.title}</h1>
    <p>${text.lead}</p>
    <section>
      <ol>${text.steps.map((step) => `<li>${step}</li>`).join("")}</ol>
      <a href="/account">${text.open}</a>
    </section>
    <h2>${text.erasedTitle}</h2>
    <p>${text.erased}</p>
    <h2>${text.keptTitle}</h2>
    <p>${text.kept}</p>
    <a href="/privacy">${text.privacy}</a>
  </main>
</body>
</html>`;
}
