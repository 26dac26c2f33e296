import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Dialog, Portal } from "react-native-paper";

import { OVERLAY_MAX_WIDTH, OVERLAY_RADIUS } from "@/constants/theme";
import { useWindowClass } from "@/hooks/use-window-class";

import { Button, type ButtonProps } from "./button";
import { Typography } from "./typography";

const DIALOG_STYLE: ViewStyle = {
  alignSelf: "center",
  width: "90%",
  maxWidth: OVERLAY_MAX_WIDTH,
  maxHeight: "92%",
  marginHorizontal: 0,
  marginVertical: 0,
  borderRadius: OVERLAY_RADIUS,
};

interface ActionDialogProps {
  title: string;
  action?: ButtonProps;
  dismissLabel: string;
  onDismiss(): void;
  /** Rendered in a portal, outside the navigator and the monitor's context. */
  children: ReactNode;
  /** A virtualized list, which scrolls by itself under the text. */
  list?: ReactElement;
}

/** Visible while it is mounted. The backdrop and the back button dismiss it. */
export function ActionDialog({
  title,
  action,
  dismissLabel,
  onDismiss,
  children,
  list,
}: ActionDialogProps): ReactElement {
  const { isShort } = useWindowClass();
  const isBusy = action?.isBusy ?? false;
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View className="flex-1">
          <Dialog visible dismissable={!isBusy} onDismiss={onDismiss} style={DIALOG_STYLE}>
            <View role="dialog" aria-label={title} aria-modal className="shrink gap-3 px-6 pb-6">
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                className={list ? "shrink-0 grow-0" : ""}
                contentContainerClassName="gap-3"
              >
                <Typography variant="title" role="heading">
                  {title}
                </Typography>
                {children}
              </ScrollView>
              {list}
              <View className={`gap-2 pt-1 ${isShort ? "flex-row-reverse" : "flex-col"}`}>
                {action && <Button variant="primary" className="grow" {...action} />}
                <Button
                  label={dismissLabel}
                  variant="outline"
                  className="grow"
                  isDisabled={isBusy}
                  onPress={onDismiss}
                />
              </View>
            </View>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}
