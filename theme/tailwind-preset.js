const tokens = require("./tokens.json");

const variables = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([role, colour]) => [`--${role}`, colour]));

/** Role-named colours (`bg-page`, `text-muted`) that follow the system's light or dark scheme. */
module.exports = {
  theme: {
    extend: {
      colors: Object.fromEntries(Object.keys(tokens.light).map((role) => [role, `var(--${role})`])),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": variables(tokens.light),
        "@media (prefers-color-scheme: dark)": { ":root": variables(tokens.dark) },
      }),
  ],
};
