import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useAppNavigation } from "@/hooks/use-app-navigation";

import { IconButton } from "./button";
import { Caption, Typography } from "./typography";

/** Like a system navigation bar, the header grows less than the content so that names still fit. */
const MAX_HEADER_FONT_SCALE = 1.25;

interface ScreenHeaderProps {
  title: string;
  titleColour?: string;
  subtitle?: string;
  hasBackButton?: boolean;
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  titleColour,
  subtitle,
  hasBackButton = true,
  children,
}: ScreenHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View
      className={`min-h-[60px] flex-row items-center py-1.5 pr-gutter ${hasBackButton ? "pl-1" : "pl-gutter"}`}
    >
      {hasBackButton && <IconButton label="Back" icon="chevron-back" onPress={navigation.goBack} />}
      <View className="flex-1 pr-2">
        <Typography
          variant="title"
          role="heading"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          colour={titleColour}
        >
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Caption numberOfLines={2} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {subtitle}
          </Caption>
        )}
      </View>
      <View className="max-w-[62%] flex-row items-center gap-2">{children}</View>
    </View>
  );
}
