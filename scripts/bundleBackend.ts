import { build } from "esbuild";
import project from "../package.json";
import { ROOT } from "./npm";

/**
 * All that an installed package fetches: libraries with native code or files of their own.
 * Everything else is inside the bundle, at the version that was tested.
 */
const RUNTIME_PACKAGES = Object.keys(project.dependencies);

/** Bundled CommonJS libraries still `require` Node's own modules. */
const REQUIRE = `const require = process.getBuiltinModule("module").createRequire(import.meta.url);`;

export const bundleBackend = (outdir: string) =>
  build({
    absWorkingDir: ROOT,
    entryPoints: {
      cli: "backend/src/cli/main.ts",
      sheetWorker: "backend/src/sheets/files/sheetWorker.ts",
    },
    outdir,
    bundle: true,
    splitting: true,
    platform: "node",
    format: "esm",
    target: "node20",
    external: RUNTIME_PACKAGES,
    banner: { js: REQUIRE },
    logLevel: "error",
  });
