/** @type {import("next").NextConfig} */
const config = {
  output: "export",
  basePath: "/editor",
  trailingSlash: true,
  transpilePackages: ["@lhf/domain"],
  images: { unoptimized: true },
  // `npm run typecheck` does this once for every workspace.
  typescript: { ignoreBuildErrors: true },
};

export default config;
