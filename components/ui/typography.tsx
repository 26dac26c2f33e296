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

/** Tabular figures keep polled numbers from jumping. Ligatures would turn <> and != into signs. */
const FONT_FEATURES: TextStyle = { fontVariant: ["tabular-nums", "no-contextual"] };
export const MAX_FONT_SCALE = 2;

export type Tone = keyof typeof TONE_CLASSES;

interface TypographyProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
}

export function Typography({
  variant = "body",
  tone = "ink",
  className = "",
  style,
  ...textProps
}: TypographyProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      style={[FONT_FEATURES, style]}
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
