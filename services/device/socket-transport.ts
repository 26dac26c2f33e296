import { base64 } from "@scure/base";
import TcpSocket from "react-native-tcp-socket";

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

type TlsSocket = ReturnType<typeof TcpSocket.connectTLS>;

/** The `connectTLS` options that the patch in patches/ reads. See docs/building.md. */
interface UpgradeOptions {
  host: string;
  port: number;
  preamble: string;
  preambleReply: number;
  handshakeTimeout: number;
  rejectUnauthorized: boolean;
  checkHostName: boolean;
  servername?: string;
  caCertificates?: string[];
}

const FLUSH_TIMEOUT_MS = 1000;
const NATIVE_ERROR_PATTERN = /^(E[A-Z]+): ([\s\S]*)/;
const ERROR_KINDS_BY_CODE: Record<string, TransportErrorKind> = {
  ENOTFOUND: "dns",
  ECONNREFUSED: "refused",
  EHOSTUNREACH: "unreachable",
  ETIMEDOUT: "timeout",
  ECONNRESET: "reset",
  EBADCA: "invalid-ca-bundle",
  EUNTRUSTED: "untrusted-certificate",
  EHANDSHAKE: "tls-handshake",
};

function createUpgradeOptions({ host, port, trust, timeoutMs }: TransportRequest): UpgradeOptions {
  const servername = getServerName(host);
  return {
    host,
    port,
    preamble: base64.encode(SSL_REQUEST),
    preambleReply: SSL_ACCEPTED_BYTE,
    handshakeTimeout: timeoutMs,
    rejectUnauthorized: trust.kind !== "any",
    checkHostName: trust.kind === "system-roots" && trust.checkHostName,
    // Native code tests for the presence of these keys, so they are omitted and never undefined.
    ...(servername !== undefined && { servername }),
    ...(trust.kind === "ca-bundle" && { caCertificates: splitCaBundle(trust.pem) }),
  };
}

/** The library passes on only a message, so the patch prefixes it with a code. */
function convertNativeError({ message }: Error): TransportError {
  const [, code = "", detail = message] = NATIVE_ERROR_PATTERN.exec(message) ?? [];
  if (code === "EPREAMBLE") return createSslReplyError(Number(detail));
  return new TransportError(ERROR_KINDS_BY_CODE[code] ?? "reset", detail);
}

async function readCertificate(socket: TlsSocket): Promise<Uint8Array> {
  const certificate: { raw?: string } | null = await socket
    .getPeerCertificate()
    .catch((error: Error) => Promise.reject(convertNativeError(error)));
  // Only the patched library returns `raw`, and only that library has checked the chain.
  if (!certificate?.raw) {
    throw new TransportError(
      "tls-handshake",
      "react-native-tcp-socket was built without its patch",
    );
  }
  return base64.decode(certificate.raw);
}

function createConnection(
  socket: TlsSocket,
  certificateDer: Uint8Array,
  listener: TransportListener,
): TlsConnection {
  let isOpen = true;
  let lastWrite: Promise<unknown> = Promise.resolve();

  socket.once("close", () => {
    const wasOpen = isOpen;
    isOpen = false;
    if (wasOpen) listener.onClose();
  });
  return {
    certificateDer,
    write(bytes) {
      if (!isOpen || socket.destroyed) return;
      lastWrite = new Promise((resolve) => socket.write(bytes, undefined, resolve));
    },
    close() {
      if (!isOpen) return;
      isOpen = false;
      socket.removeAllListeners("data");
      // destroy() drops queued writes, and a lost Terminate counts as an abandoned session.
      socket.setTimeout(FLUSH_TIMEOUT_MS, () => socket.destroy());
      void lastWrite.then(() => socket.destroy());
    },
  };
}

function openConnection(
  request: TransportRequest,
  listener: TransportListener,
): Promise<TlsConnection> {
  const { timeoutMs, signal } = request;
  return new Promise((resolve, reject) => {
    const socket = TcpSocket.connectTLS(createUpgradeOptions(request), () => {
      readCertificate(socket).then(finishOpen, failOpen);
    });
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
      socket.removeAllListeners().destroy();
      reject(error);
    }

    function finishOpen(certificateDer: Uint8Array): void {
      if (socket.destroyed) return;
      removeWatchers();
      // From here on, the library follows every error with a close event.
      socket.removeAllListeners("error");
      resolve(createConnection(socket, certificateDer, listener));
    }

    socket.on("error", (error) => failOpen(convertNativeError(error)));
    socket.on("close", handleClose);
    // Chunks are strings only after setEncoding().
    socket.on("data", (chunk) => listener.onData(chunk as Uint8Array));
    signal.addEventListener("abort", handleAbort);
    if (signal.aborted) handleAbort();
  });
}

export const socketTransport: Transport = { open: openConnection };
