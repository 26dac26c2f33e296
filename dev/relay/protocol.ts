import type { ServerDraft } from "@/servers/server";
import type { TransportErrorKind, TransportRequest } from "@/services/transport";

export const TRANSPORT_PATH = "/relay/transport";
export const SEED_PATH = "/relay/seed";

/** The page's first frame. Every later frame in either direction is raw PostgreSQL traffic. */
export type OpenRequest = Omit<TransportRequest, "signal">;

/** The relay's first frame. */
export type OpenReply =
  { certificateBase64: string } | { errorKind: TransportErrorKind; message: string };

/** The server from DATABASE_URL, or null when that is not set. */
export type SeedReply = ServerDraft | null;
