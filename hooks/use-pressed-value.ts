import { useRef } from "react";

interface PressHandlers {
  onPressIn(): void;
  onPressOut(): void;
  onPress(): void;
}

/** Delivers the value that was under the finger when it came down, even if a poll replaced it. */
export function usePressedValue<Value>(
  value: Value,
  onPress: (value: Value) => void,
): PressHandlers {
  const pressedRef = useRef<{ value: Value } | null>(null);
  return {
    onPressIn() {
      pressedRef.current = { value };
    },
    onPressOut() {
      // Deferred, because onPress can follow onPressOut within the same event.
      const pressed = pressedRef.current;
      setTimeout(() => {
        if (pressedRef.current === pressed) pressedRef.current = null;
      });
    },
    // A screen reader presses without onPressIn.
    onPress: () => onPress(pressedRef.current ? pressedRef.current.value : value),
  };
}
