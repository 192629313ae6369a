import type { Cipher } from "@/device/cipher";
import type { FileWriter } from "@/device/files";

import { FRAME_LENGTH, getFrameParameters, type BackupKey } from "./header";

/** Encrypts a stream frame by frame, holding one frame in memory. */
export class EncryptingWriter {
  private readonly frame = new Uint8Array(FRAME_LENGTH);
  private frameSize = 0;
  private frameIndex = 0;

  constructor(
    private readonly output: FileWriter,
    private readonly cipher: Cipher,
    private readonly backupKey: BackupKey
  ) {}

  async write(bytes: Uint8Array): Promise<void> {
    for (let offset = 0; offset < bytes.length;) {
      // A full frame is flushed only when more data follows, because the last one is marked.
      if (this.frameSize === FRAME_LENGTH) await this.flushFrame(false);
      const part = bytes.subarray(offset, offset + FRAME_LENGTH - this.frameSize);
      this.frame.set(part, this.frameSize);
      this.frameSize += part.length;
      offset += part.length;
    }
  }

  finish(): Promise<void> {
    return this.flushFrame(true);
  }

  private async flushFrame(isLast: boolean): Promise<void> {
    if (this.frameIndex === 0) await this.output.write(this.backupKey.header);
    const parameters = getFrameParameters(this.backupKey, this.frameIndex, isLast);
    await this.output.write(
      await this.cipher.encrypt(parameters, this.frame.subarray(0, this.frameSize))
    );
    this.frameIndex += 1;
    this.frameSize = 0;
  }
}
