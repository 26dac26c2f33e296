import { useMemo, useState } from "react";

import {
  isSameFilter,
  SESSION_PAGE_SIZE,
  type SessionFilter,
  type SessionPage,
} from "@/monitor/sessions/session-page";

import { useMonitorState, useScreenRequest } from "./use-monitor";

/** A page starts one or two steps above the first visible row. */
const PAGE_STEP = SESSION_PAGE_SIZE / 4;

interface SessionPageState {
  /** After a change of filter, the previous page stays until the new one arrives. */
  page: SessionPage | undefined;
  isCurrent: boolean;
  setFirstVisibleIndex(index: number): void;
}

/** Polls the page of sessions around the visible rows. */
export function useSessionPage(filter: SessionFilter): SessionPageState {
  const [offset, setOffset] = useState(0);
  useScreenRequest(
    "sessionPage",
    useMemo(() => ({ filter, offset, limit: SESSION_PAGE_SIZE }), [filter, offset]),
  );

  // Another list may have polled its own page meanwhile, so only matching pages are taken.
  const polledPart = useMonitorState((state) => state.parts.sessionPage);
  const matchingPart =
    polledPart && isSameFilter(polledPart.value.filter, filter) ? polledPart : undefined;
  const [lastPage, setLastPage] = useState(matchingPart?.value);
  if (matchingPart && matchingPart.value !== lastPage) setLastPage(matchingPart.value);

  return {
    page: matchingPart?.value ?? lastPage,
    isCurrent: matchingPart?.isCurrent ?? false,
    setFirstVisibleIndex: (index) =>
      setOffset(Math.max(0, Math.floor(index / PAGE_STEP) - 1) * PAGE_STEP),
  };
}
