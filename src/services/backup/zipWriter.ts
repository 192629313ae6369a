import { Zip, type ZipInputFile } from "fflate";

import type { Bytes } from "@/domain/bytes";

import { calculateDigest } from "../digest";

/** Streams uncompressed entries. fflate takes each CRC as given, so it never scans the bytes. */
export class ZipWriter {
  private readonly chunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.chunks.push(chunk);
  });

  constructor(private readonly output: { write(bytes: Uint8Array): Promise<void> }) {}

  addEntry(
    filename: string,
    bytes: Uint8Array,
    digest = calculateDigest(bytes)
  ): Promise<void> {
    const file: ZipInputFile = { filename, ...digest, compression: 0 };
    this.zip.add(file);
    file.ondata?.(null, bytes as Bytes, true);
    return this.flushChunks();
  }

  finish(): Promise<void> {
    this.zip.end();
    return this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.chunks.splice(0)) await this.output.write(chunk);
  }
}
