import type { ColourScheme } from "./theme";

/** A server stores the dark value. Both values meet WCAG AA as text in their theme. */
export const SERVER_COLOURS = [
  { name: "Blue", dark: "#7AA2FF", light: "#2149BC" },
  { name: "Sky", dark: "#4CC3FF", light: "#04648F" },
  { name: "Teal", dark: "#2DD4C4", light: "#056B62" },
  { name: "Green", dark: "#2FD980", light: "#086B3A" },
  { name: "Lime", dark: "#A8DC3C", light: "#4A6A00" },
  { name: "Amber", dark: "#FFB020", light: "#855000" },
  { name: "Orange", dark: "#FF8F4D", light: "#A84100" },
  { name: "Red", dark: "#FF6B6B", light: "#B81F1F" },
  { name: "Pink", dark: "#FF7EB6", light: "#B0175F" },
  { name: "Purple", dark: "#E08CFF", light: "#8A24AE" },
  { name: "Violet", dark: "#A996FF", light: "#5A3BCB" },
  { name: "Grey", dark: "#B4BAC4", light: "#4F5663" },
] as const;

/** Ionicons glyph names. */
export const SERVER_ICONS = [
  "server",
  "cart",
  "copy",
  "analytics",
  "flask",
  "cloud",
  "globe",
  "business",
  "card",
  "people",
  "chatbubbles",
  "mail",
  "cube",
  "layers",
  "rocket",
  "flame",
  "shield",
  "construct",
  "archive",
  "star",
] as const;

export type ServerIconName = (typeof SERVER_ICONS)[number];

export function resolveServerColour(storedColour: string, scheme: ColourScheme): string {
  return (SERVER_COLOURS.find(({ dark }) => dark === storedColour) ?? SERVER_COLOURS[0])[scheme];
}

export function resolveServerIcon(storedIcon: string): ServerIconName {
  return SERVER_ICONS.find((icon) => icon === storedIcon) ?? SERVER_ICONS[0];
}
