import { createProtocolError } from "@/postgres/error-catalog";

import { type BackendMessage, MESSAGE_DECODERS, type MessageDecoder } from "./backend-messages";
import { ByteReader } from "./byte-reader";

/** Eight times the longest query text that PostgreSQL can report for a session. */
export const MAX_MESSAGE_BYTES = 8 * 1024 * 1024;

const HEADER_BYTES = 5;
const LENGTH_FIELD_BYTES = 4;

/** Frames and decodes backend messages from chunks of any size. It performs no I/O. */
export class MessageParser {
  private readonly header = new Uint8Array(HEADER_BYTES);
  private readonly headerView = new DataView(this.header.buffer);
  /** The buffer being filled: the header, or the body that `decoder` will read. */
  private target: Uint8Array = this.header;
  private filledBytes = 0;
  private decoder: MessageDecoder | null = null;

  parseChunk(chunk: Uint8Array): BackendMessage[] {
    const messages: BackendMessage[] = [];
    let offset = 0;
    for (;;) {
      const part = chunk.subarray(offset, offset + this.target.length - this.filledBytes);
      this.target.set(part, this.filledBytes);
      this.filledBytes += part.length;
      offset += part.length;
      if (this.filledBytes < this.target.length) return messages;

      this.filledBytes = 0;
      if (this.decoder) {
        const message = this.decoder(new ByteReader(this.target));
        if (message) messages.push(message);
        this.decoder = null;
        this.target = this.header;
      } else {
        this.startBody();
      }
    }
  }

  private startBody(): void {
    const typeCode = this.headerView.getUint8(0);
    const bodyBytes = this.headerView.getUint32(1) - LENGTH_FIELD_BYTES;
    const decoder = MESSAGE_DECODERS[String.fromCharCode(typeCode)];
    if (!decoder) throw createProtocolError(`Unknown message type 0x${typeCode.toString(16)}`);
    if (bodyBytes < 0 || bodyBytes > MAX_MESSAGE_BYTES) {
      throw createProtocolError(
        `Message length ${bodyBytes} is outside the limit of ${MAX_MESSAGE_BYTES} bytes`,
      );
    }
    this.decoder = decoder;
    this.target = new Uint8Array(bodyBytes);
  }
}
