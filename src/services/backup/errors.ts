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
