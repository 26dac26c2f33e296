import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, OVERLAY_MAX_WIDTH, OVERLAY_RADIUS } from "@/constants/theme";
import { useBackButton } from "@/hooks/use-back-button";
import { usePalette } from "@/hooks/use-palette";

import { IconButton } from "./button";
import { Typography } from "./typography";

interface SheetProps {
  title: string;
  onDismiss(): void;
  /** Rendered in a portal, outside the navigator and the monitor's context. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />;
}

// The library's own background and handle announce themselves as sliders with no value.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const { screen } = usePalette();
  const corners = { borderTopLeftRadius: OVERLAY_RADIUS, borderTopRightRadius: OVERLAY_RADIUS };
  return <View style={[style, corners, { backgroundColor: screen }]} />;
}

function Handle(): ReactElement {
  return (
    <View className="items-center pt-2.5">
      <View className="h-1 w-9 rounded-full bg-outline" />
    </View>
  );
}

/** A bottom sheet that is visible while it is mounted. */
export function Sheet({ title, onDismiss, children }: SheetProps): ReactElement {
  const sheetRef = useRef<BottomSheetModal>(null);
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  useBackButton(onDismiss);
  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={top}
      style={{ marginHorizontal: Math.max(0, width - OVERLAY_MAX_WIDTH) / 2 }}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // The library also reports the closing that follows an unmount, when the ref is empty.
      onDismiss={() => sheetRef.current && onDismiss()}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          className="gap-3 px-gutter"
          style={{ paddingBottom: bottom + GUTTER }}
        >
          <View className="flex-row items-center">
            <Typography variant="title" role="heading" className="flex-1">
              {title}
            </Typography>
            <IconButton label="Close" icon="close" className="-mr-2.5" onPress={onDismiss} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
