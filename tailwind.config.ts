import path from "node:path";

import type { Config } from "tailwindcss";

import { FONT_FAMILIES, GUTTER, MIN_TOUCH_TARGET, PALETTES } from "./constants/theme";

const colors = Object.fromEntries(
  Object.keys(PALETTES.dark).map((token) => [token, `var(--${token})`]),
);

export default {
  // Absolute, because the browser entry in dev/ shares this file.
  content: ["app", "components"].map((directory) => path.join(__dirname, directory, "**/*.tsx")),
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module typings
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { ...colors, transparent: "transparent" },
    fontFamily: FONT_FAMILIES,
    fontSize: {
      figure: ["28px", "36px"],
      title: ["20px", "27px"],
      heading: ["15px", "21px"],
      body: ["14px", "20px"],
      code: ["13px", "20px"],
      small: ["12px", "17px"],
    },
    extend: { spacing: { gutter: `${GUTTER}px`, touch: `${MIN_TOUCH_TARGET}px`, card: "13px" } },
  },
} satisfies Config;
