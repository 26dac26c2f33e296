import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

const VARIANT_CLASSES = {
  figure: "font-strong text-figure",
  title: "font-strong text-title",
  heading: "font-strong text-heading",
  label: "font-strong text-body",
  body: "font-regular text-body",
  small: "font-regular text-small",
  "small-strong": "font-strong text-small",
  code: "font-code text-code",
};

const TONE_CLASSES = {
  ink: "text-ink",
  muted: "text-muted",
  ok: "text-ok",
  warning: "text-warning",
  critical: "text-critical",
  info: "text-info",
  violet: "text-violet",
  screen: "text-screen",
  "on-fill": "text-on-fill",
};

/** Keeps polled numbers from jumping. */
const TABULAR_FIGURES: TextStyle = { fontVariant: ["tabular-nums"] };
export const MAX_FONT_SCALE = 2;

export type Tone = keyof typeof TONE_CLASSES;

interface TypographyProps extends Omit<TextProps, "style"> {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
  /** Overrides `tone`, for a server's own colour. */
  colour?: string;
}

export function Typography({
  variant = "body",
  tone = "ink",
  className = "",
  colour,
  ...textProps
}: TypographyProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`web:min-w-0 ${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      style={colour ? { ...TABULAR_FIGURES, color: colour } : TABULAR_FIGURES}
      {...textProps}
    />
  );
}

export function Caption(props: TypographyProps): ReactElement {
  return <Typography variant="small" tone="muted" {...props} />;
}

export function SectionTitle(props: TypographyProps): ReactElement {
  return <Typography variant="heading" role="heading" className="pt-3" {...props} />;
}
