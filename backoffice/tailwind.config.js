module.exports = {
  presets: [require("@lhf/theme/tailwind-preset.js")],
  content: ["./src/**/*.{ts,tsx}"],
  theme: { extend: { fontFamily: { sans: ["Inter", "system-ui", "sans-serif"] } } },
};
