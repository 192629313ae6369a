import type { FileStore } from "@/device/files";
import { UserFacingError } from "@/domain/errors";

export async function assertFreeSpace(
  files: FileStore,
  requiredBytes: number
): Promise<void> {
  const missingBytes = requiredBytes - (await files.getFreeBytes());
  if (missingBytes > 0)
    throw new UserFacingError(
      `Your phone needs about ${Math.ceil(missingBytes / 1e6)} MB more free space for this.`
    );
}
