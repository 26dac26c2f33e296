import { describe, expect, test } from "vitest";

import { SERVER_COLOURS } from "@/constants/server-appearance";
import { PALETTES } from "@/constants/theme";

function getLuminance(hexColour: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColour.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colours: [string, string]) {
  const luminances = colours.map((colour) => getLuminance(colour) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.for(["dark", "light"] as const)("in the %s theme", (scheme) => {
  const palette = PALETTES[scheme];
  const { ink, muted, ok, warning, critical, info, violet } = palette;
  const textColours = [
    ink,
    muted,
    ok,
    warning,
    critical,
    info,
    violet,
    ...SERVER_COLOURS.map((colour) => colour[scheme]),
  ];

  test.for(["screen", "card", "raised"] as const)(
    "every text and server colour meets WCAG AA on %s",
    (surface) => {
      expect(textColours.filter((colour) => getContrast(colour, palette[surface]) < 4.5)).toEqual(
        [],
      );
    },
  );
});
