import { X509Certificate } from "node:crypto";
import { connect as connectTcp, type LookupFunction, type Socket } from "node:net";
import { checkServerIdentity, connect as connectTls, type TLSSocket } from "node:tls";

import {
  createSslReplyError,
  getServerName,
  splitCaBundle,
  SSL_ACCEPTED_BYTE,
  SSL_REQUEST,
  type TlsConnection,
  type Transport,
  TransportError,
  type TransportErrorKind,
  type TransportListener,
  type TransportRequest,
} from "@/services/transport";

interface NodeTransportOptions {
  /** Replaces Node's built-in root certificates. */
  systemRootsPem?: string;
  /** Replaces the operating system's resolver. */
  lookup?: LookupFunction;
}

const ERROR_KINDS_BY_CODE: Record<string, TransportErrorKind> = {
  ENOTFOUND: "dns",
  EAI_AGAIN: "dns",
  ECONNREFUSED: "refused",
  ECONNRESET: "reset",
  EPIPE: "reset",
  ETIMEDOUT: "timeout",
};

function convertSocketError(
  error: NodeJS.ErrnoException,
  fallbackKind: TransportErrorKind,
): TransportError {
  return new TransportError(ERROR_KINDS_BY_CODE[error.code ?? ""] ?? fallbackKind, error.message);
}

/** Node ignores unparsable `ca` text, which would surface as an untrusted certificate. */
function parseCaBundle(pem: string): string[] {
  return splitCaBundle(pem).map((encodedDer) => {
    try {
      return new X509Certificate(Buffer.from(encodedDer, "base64")).toString();
    } catch (error) {
      throw new TransportError("invalid-ca-bundle", String(error));
    }
  });
}

function startHandshake(
  socket: Socket,
  { host, trust }: TransportRequest,
  ca: string | string[] | undefined,
): TLSSocket {
  const checksHostName = trust.kind === "system-roots" && trust.checkHostName;
  return connectTls({
    socket,
    host,
    servername: getServerName(host),
    minVersion: "TLSv1.2",
    ca,
    // Like the phones' trust stores, treat every certificate in the bundle as an anchor.
    allowPartialTrustChain: true,
    rejectUnauthorized: trust.kind !== "any",
    checkServerIdentity: checksHostName ? checkServerIdentity : () => undefined,
  });
}

function createConnection(socket: TLSSocket, listener: TransportListener): TlsConnection {
  const handleData = (chunk: Uint8Array): void => listener.onData(chunk);
  const handleClose = (): void => listener.onClose();
  socket.on("data", handleData).once("close", handleClose);
  return {
    certificateDer: socket.getPeerCertificate().raw,
    write(bytes) {
      if (socket.writable) socket.write(bytes);
    },
    close() {
      socket.off("data", handleData).off("close", handleClose).destroy();
    },
  };
}

function openConnection(
  request: TransportRequest,
  listener: TransportListener,
  { systemRootsPem, lookup }: NodeTransportOptions,
): Promise<TlsConnection> {
  const { host, port, trust, timeoutMs, signal } = request;
  return new Promise((resolve, reject) => {
    const ca = trust.kind === "ca-bundle" ? parseCaBundle(trust.pem) : systemRootsPem;

    const socket = connectTcp({ host, port, lookup, noDelay: true });
    const timer = setTimeout(
      () => failOpen(new TransportError("timeout", `No TLS session after ${timeoutMs} ms`)),
      timeoutMs,
    );
    const handleAbort = (): void => failOpen(new TransportError("aborted", "open() was aborted"));
    const handleClose = (): void => failOpen(new TransportError("reset", "Closed by the peer"));

    function removeWatchers(): void {
      clearTimeout(timer);
      signal.removeEventListener("abort", handleAbort);
      socket.off("close", handleClose);
    }

    function failOpen(error: TransportError): void {
      removeWatchers();
      socket.destroy();
      reject(error);
    }

    function handleSslReply(reply: Buffer): void {
      const replyByte = reply.readUInt8(0);
      if (replyByte !== SSL_ACCEPTED_BYTE) return failOpen(createSslReplyError(replyByte));
      if (reply.length > 1) {
        return failOpen(new TransportError("tls-handshake", "Plaintext followed the SSL reply"));
      }
      const tlsSocket = startHandshake(socket, request, ca);
      tlsSocket.on("error", (error: Error) => {
        const kind = tlsSocket.authorizationError ? "untrusted-certificate" : "tls-handshake";
        failOpen(convertSocketError(error, kind));
      });
      tlsSocket.once("secureConnect", () => {
        removeWatchers();
        resolve(createConnection(tlsSocket, listener));
      });
    }

    socket.on("error", (error) => failOpen(convertSocketError(error, "unreachable")));
    socket.once("close", handleClose).once("data", handleSslReply).write(SSL_REQUEST);
    signal.addEventListener("abort", handleAbort);
    if (signal.aborted) handleAbort();
  });
}

export function createNodeTransport(options: NodeTransportOptions = {}): Transport {
  return { open: (request, listener) => openConnection(request, listener, options) };
}

/** The transport behind the browser relay, the Node tests and the benchmark. */
export const nodeTransport = createNodeTransport();
