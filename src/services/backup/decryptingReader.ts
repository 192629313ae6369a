import type { Device } from "@/device";
import { TAG_LENGTH, type Cipher } from "@/device/cipher";
import type { ByteReader } from "@/device/files";
import { concatBytes, type Bytes } from "@/domain/bytes";

import type { ProgressTracker } from "../progressTracker";
import { DamagedBackupError } from "./errors";
import {
  deriveBackupKey,
  FRAME_LENGTH,
  getFrameParameters,
  HEADER_LENGTH,
  type BackupKey
} from "./header";

const STORED_FRAME_LENGTH = FRAME_LENGTH + TAG_LENGTH;

/** Random access to a backup's plaintext. Every byte it returns has been authenticated. */
export class DecryptingReader implements ByteReader {
  readonly size: number;
  private readonly frameCount: number;
  private cachedFrame: { index: number; plaintext: Bytes } | null = null;

  private constructor(
    private readonly input: ByteReader,
    private readonly cipher: Cipher,
    private readonly backupKey: BackupKey
  ) {
    this.frameCount = Math.max(
      1,
      Math.ceil((input.size - HEADER_LENGTH) / STORED_FRAME_LENGTH)
    );
    this.size = input.size - HEADER_LENGTH - this.frameCount * TAG_LENGTH;
  }

  /** Opens the backup at `uri` and authenticates all of it. The caller closes the reader. */
  static async openVerified(
    { cache, cipher }: Device,
    uri: string,
    password: string,
    tracker: ProgressTracker
  ): Promise<DecryptingReader> {
    const input = await cache.openReader(uri);
    try {
      const reader = new DecryptingReader(
        input,
        cipher,
        await deriveBackupKey(cipher, await input.read(0, HEADER_LENGTH), password)
      );
      for (let index = 0; index < reader.frameCount; index++) {
        await tracker.report("Checking the file", index / reader.frameCount);
        await reader.readFrame(index);
      }
      return reader;
    } catch (error) {
      input.close();
      throw error;
    }
  }

  async read(offset: number, length: number): Promise<Bytes> {
    const end = offset + length;
    if (offset < 0 || end > this.size) throw new DamagedBackupError();

    const parts: Bytes[] = [];
    for (
      let index = Math.floor(offset / FRAME_LENGTH);
      index * FRAME_LENGTH < end;
      index++
    ) {
      const frameStart = index * FRAME_LENGTH;
      parts.push(
        (await this.readFrame(index)).subarray(
          Math.max(0, offset - frameStart),
          end - frameStart
        )
      );
    }
    return concatBytes(parts);
  }

  close(): void {
    this.input.close();
  }

  private async readFrame(index: number): Promise<Bytes> {
    if (this.cachedFrame?.index === index) return this.cachedFrame.plaintext;

    const ciphertext = await this.input.read(
      HEADER_LENGTH + index * STORED_FRAME_LENGTH,
      STORED_FRAME_LENGTH
    );
    if (ciphertext.length <= TAG_LENGTH) throw new DamagedBackupError();
    try {
      const plaintext = await this.cipher.decrypt(
        getFrameParameters(this.backupKey, index, index === this.frameCount - 1),
        ciphertext
      );
      this.cachedFrame = { index, plaintext };
      return plaintext;
    } catch {
      throw new DamagedBackupError();
    }
  }
}
