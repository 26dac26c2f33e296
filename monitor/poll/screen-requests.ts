import type { GroupDimension } from "@/monitor/sessions/connection-groups";
import type { Session } from "@/monitor/sessions/session";
import type { SessionPageRequest } from "@/monitor/sessions/session-page";

/** What the visible screens need in addition to the core of every poll. */
export interface ScreenRequests {
  sessionPage?: SessionPageRequest;
  /** The session as it was when the operator opened it. */
  openSession?: Session;
  connectionGroups?: GroupDimension;
  /** The key of the pg_stat_statements entry whose whole text is shown. */
  openStatement?: string;
  locks?: true;
  replication?: true;
  maintenance?: true;
  load?: true;
}

export type RequestName = keyof ScreenRequests;
