// Imports no app code, so that the browser tests can use it too.
import { createHash } from "node:crypto";

export const BACKUP_PASSWORD = "growgrow1";

export function hashBytes(bytes) {
  return createHash("sha256").update(bytes).digest("hex");
}
