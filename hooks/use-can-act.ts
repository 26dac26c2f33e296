import { useIsRewound, useOpenMonitor } from "./use-monitor";

export function useCanAct(): boolean {
  const { server } = useOpenMonitor();
  const isRewound = useIsRewound();
  return !server.watchOnly && !isRewound;
}
