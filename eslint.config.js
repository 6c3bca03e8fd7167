import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TESTS = ["**/*.test.*", "**/*.spec.*", "**/test/**"];
const APPS = ["mobile", "backend", "backoffice"];

const otherApps = (own) => ({
  regex: `^(@lhf/|(\\.\\./)+)(${APPS.filter((app) => app !== own).join("|")})(/|$)`,
  message: "The apps share code through domain/ only.",
});

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { "no-restricted-imports": ["error", { patterns }] },
});

const backendLayer = (layer, above) =>
  forbidImports([`backend/src/${layer}/**`], otherApps("backend"), {
    regex: `^(\\.\\./)+(${above.join("|")})/`,
    message: "Imports point one way: routes → services → repositories → db.",
  });

const missingOnHermes = (restriction) => ({ ...restriction, message: "Hermes lacks it." });

export default defineConfig(
  globalIgnores([
    "**/{dist,out,.next,.expo,test-results,playwright-report}/",
    "data/",
    "mobile/{ios,android}/",
    "**/*-env.d.ts",
  ]),
  js.configs.recommended,
  {
    files: ["{mobile,backoffice}/**/*.{ts,tsx}"],
    // typescript-eslint's own entry below registers the TypeScript plugin for every workspace.
    extends: [expo.filter((entry) => !entry.plugins?.["@typescript-eslint"])],
    // tsc checks imports, and knows the aliases and platform twins.
    rules: Object.fromEntries(
      [
        "no-unresolved",
        "namespace",
        "named",
        "default",
        "no-named-as-default-member",
        "no-named-as-default",
      ].map((rule) => [`import/${rule}`, "off"]),
    ),
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescript.configs.recommended],
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
    },
  },
  { files: ["**/*.{js,cjs,mjs}"], languageOptions: { globals: globals.node } },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    // Jest's mock factories are hoisted above imports.
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  ...APPS.map((app) => forbidImports([`${app}/**`], otherApps(app))),
  forbidImports(["domain/**"], otherApps("domain"), {
    regex: "^(node:|react)",
    message: "domain/ is pure: no React and no I/O.",
  }),
  backendLayer("services", ["routes"]),
  backendLayer("repositories", ["routes", "services"]),
  backendLayer("db", ["routes", "services", "repositories"]),
  {
    files: ["{domain,mobile}/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "no-restricted-properties": [
        "error",
        ...[
          { object: "Intl", property: "PluralRules" },
          { object: "Intl", property: "RelativeTimeFormat" },
          { property: "formatToParts" },
          { property: "toSorted" },
        ].map(missingOnHermes),
      ],
    },
  },
  {
    files: ["domain/src/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "domain/ has no clock of its own: take `now` as an argument.",
        },
      ],
    },
  },
);
