/** The one source of colours for Tailwind, Paper, the navigator and SVG drawings. */
export const PALETTES = {
  dark: {
    screen: "#18191C",
    card: "#0D0E10",
    raised: "#24262A",
    line: "#2C2E33",
    outline: "#6B7079",
    ink: "#FFFFFF",
    muted: "#A3A7AF",
    accent: "#3B5BEB",
    destructive: "#B81F1F",
    "on-fill": "#FFFFFF",
    scrim: "#00000099",
    ok: "#2FD980",
    warning: "#FFB020",
    critical: "#FF6B6B",
    info: "#7AA2FF",
    violet: "#D48CFF",
  },
  light: {
    screen: "#F4F5F7",
    card: "#FFFFFF",
    raised: "#E8EAEE",
    line: "#D9DCE2",
    outline: "#858B96",
    ink: "#14161A",
    muted: "#565C67",
    accent: "#3350DD",
    destructive: "#B81F1F",
    "on-fill": "#FFFFFF",
    scrim: "#00000099",
    ok: "#086B3A",
    warning: "#855000",
    critical: "#B81F1F",
    info: "#2149BC",
    violet: "#7D2DB8",
  },
};

export type ColourScheme = keyof typeof PALETTES;
export type Palette = (typeof PALETTES)[ColourScheme];
export type ColourToken = keyof Palette;

/** Android ignores fontWeight on a custom font, so each weight is its own family. */
export const FONT_FAMILIES = {
  regular: "PlusJakartaSans_400Regular",
  strong: "PlusJakartaSans_600SemiBold",
  code: "JetBrainsMono_400Regular",
};

export const GUTTER = 20;
export const CARD_GAP = 8;
export const OVERLAY_RADIUS = 24;
export const OVERLAY_MAX_WIDTH = 480;
export const MIN_TOUCH_TARGET = 44;

/** The colour as a faint background for text or an icon in that same colour. */
export function getTint(hexColour: string): string {
  return `${hexColour}21`;
}
