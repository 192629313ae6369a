import type { FileStore } from "@/device/files";
import { UserFacingError } from "@/domain/errors";

export class DamagedBackupError extends UserFacingError {
  constructor() {
    super("Wrong password or damaged file");
  }
}

export class NewerBackupError extends UserFacingError {
  constructor() {
    super("This backup is from a newer version of Cloche. Update the app to restore it.");
  }
}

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
