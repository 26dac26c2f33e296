import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useAppNavigation } from "@/hooks/use-app-navigation";

import { IconButton } from "./button";
import { Caption, Typography } from "./typography";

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
        <Typography variant="title" role="heading" numberOfLines={1} colour={titleColour}>
          {title}
        </Typography>
        {subtitle !== undefined && <Caption numberOfLines={2}>{subtitle}</Caption>}
      </View>
      <View className="max-w-[62%] flex-row items-center gap-2">{children}</View>
    </View>
  );
}
