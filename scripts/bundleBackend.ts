import { build } from "esbuild";
import backend from "../backend/package.json";
import { ROOT } from "./npm";

/** What the bundle loads from node_modules at run time. Everything else is inside it. */
export const RUNTIME_PACKAGES = Object.keys(backend.dependencies).filter(
  (name) => !name.startsWith("@lhf/"),
);

export const bundleBackend = (outdir: string) =>
  build({
    absWorkingDir: ROOT,
    entryPoints: { cli: "backend/src/cli/main.ts" },
    outdir,
    bundle: true,
    splitting: true,
    platform: "node",
    format: "esm",
    target: "node20",
    external: RUNTIME_PACKAGES,
    logLevel: "error",
  });
