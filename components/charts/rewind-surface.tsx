import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { Typography } from "@/components/ui/typography";
import { useMonitorState, useOpenMonitor } from "@/hooks/use-monitor";
import type { Snapshot } from "@/monitor/snapshot";
import { selectShownHistory, selectShownSnapshot } from "@/store/monitor-store";
import { formatClockTime } from "@/utils/format";

import { getTimeWindow } from "./chart-geometry";

/** Vertical drags are left to the scroll view. */
const DRAG_THRESHOLD = 6;
const SNAPSHOTS_PER_STEP = 5;
const ACCESSIBILITY_ACTIONS = [
  { name: "earlier", label: "Ten seconds earlier" },
  { name: "later", label: "Ten seconds later" },
];

interface RewindSurfaceProps {
  summary: string;
  width: number;
  formatValue(snapshot: Snapshot): string;
  children: ReactNode;
}

function RewindCursor({
  width,
  formatValue,
}: Pick<RewindSurfaceProps, "width" | "formatValue">): ReactElement | null {
  const rewind = useMonitorState((state) => state.rewind);
  if (!rewind) return null;
  const { startMs, durationMs } = getTimeWindow(rewind.history);
  const position = (rewind.snapshot.takenAtMs - startMs) / durationMs;
  return (
    <>
      <View
        className="absolute bottom-0 top-0 w-0.5 bg-ink"
        style={{ left: position * (width - 2) }}
      />
      <View
        className={`absolute top-0 rounded-md bg-ink px-2 py-0.5 ${position > 0.5 ? "left-0" : "right-0"}`}
      >
        <Typography variant="small-strong" tone="screen" selectable={false}>
          {formatClockTime(rewind.snapshot.takenAtMs)} · {formatValue(rewind.snapshot)}
        </Typography>
      </View>
    </>
  );
}

/** Dragging along it rewinds every screen to that moment. */
export function RewindSurface({
  summary,
  width,
  formatValue,
  children,
}: RewindSurfaceProps): ReactElement {
  const { store } = useOpenMonitor();

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onUpdate(({ x }) => {
      const { startMs, durationMs } = getTimeWindow(selectShownHistory(store.getState()));
      store.getState().rewindTo(startMs + (x / width) * durationMs);
    });

  function stepThroughHistory(offset: number): void {
    const state = store.getState();
    const history = selectShownHistory(state);
    const shownIndex = history.findIndex(
      ({ takenAtMs }) => takenAtMs === selectShownSnapshot(state)?.takenAtMs,
    );
    const target = history[Math.max(0, shownIndex + offset)];
    if (target) state.rewindTo(target.takenAtMs);
    else state.returnToLive();
  }

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label={summary}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          stepThroughHistory(
            nativeEvent.actionName === "earlier" ? -SNAPSHOTS_PER_STEP : SNAPSHOTS_PER_STEP,
          )
        }
      >
        {children}
        <RewindCursor width={width} formatValue={formatValue} />
      </View>
    </GestureDetector>
  );
}
