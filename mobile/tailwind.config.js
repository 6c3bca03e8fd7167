const { spacing } = require("tailwindcss/defaultTheme");

// Text follows the browser's font size; gaps stay put, as they do on a phone.
const pixelSpacing = Object.fromEntries(
  Object.entries(spacing).map(([step, size]) => [
    step,
    size.endsWith("rem") ? `${parseFloat(size) * 16}px` : size,
  ]),
);

const inter = (weight) =>
  process.env.NATIVEWIND_OS === "web"
    ? [`Inter-${weight}`, "system-ui", "sans-serif"]
    : [`Inter-${weight}`];

module.exports = {
  content: ["./app/**/*.tsx", "./src/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset"), require("@lhf/theme/tailwind-preset.js")],
  // The colours follow the system through variables; "media" makes NativeWind throw in development.
  darkMode: "class",
  theme: {
    spacing: pixelSpacing,
    extend: {
      fontFamily: { regular: inter("Regular"), strong: inter("SemiBold") },
      maxWidth: { column: "640px" },
    },
  },
};
