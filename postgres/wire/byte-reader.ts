import { createProtocolError } from "@/postgres/error-catalog";
import { decodeUtf8 } from "@/utils/utf8";

/** A bounds-checked cursor over one message body. */
export class ByteReader {
  private offset = 0;
  private readonly view: DataView;

  constructor(private readonly bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  }

  readInt16(): number {
    return this.view.getInt16(this.advanceOffset(2));
  }

  readInt32(): number {
    return this.view.getInt32(this.advanceOffset(4));
  }

  readBytes(length: number): Uint8Array {
    const start = this.advanceOffset(length);
    return this.bytes.subarray(start, start + length);
  }

  readRemainingText(): string {
    return decodeUtf8(this.readBytes(this.bytes.length - this.offset));
  }

  readCString(): string {
    const terminatorIndex = this.bytes.indexOf(0, this.offset);
    if (terminatorIndex === -1) throw createProtocolError("String field has no NUL terminator");
    return decodeUtf8(this.readBytes(terminatorIndex + 1 - this.offset).subarray(0, -1));
  }

  /** Reads strings up to the empty one that ends the list. */
  readCStringList(): string[] {
    const strings: string[] = [];
    for (let text = this.readCString(); text !== ""; text = this.readCString()) strings.push(text);
    return strings;
  }

  /** Returns the offset before the move. */
  private advanceOffset(length: number): number {
    const start = this.offset;
    if (length < 0 || start + length > this.bytes.length) {
      throw createProtocolError(
        `Field of ${length} bytes at offset ${start} exceeds the ${this.bytes.length}-byte message`,
      );
    }
    this.offset += length;
    return start;
  }
}
