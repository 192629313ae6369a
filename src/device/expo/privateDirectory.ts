import { requireNativeModule } from "expo";
import { Directory, Paths } from "expo-file-system";
import { Platform } from "react-native";

/** Implemented in modules/backup-exclusion. */
interface BackupExclusionModule {
  excludeFromBackup(uri: string): void;
}

/** Creates the directory of the database and photos. Android excludes it from backups by manifest. */
export function preparePrivateDirectory(): Directory {
  const directory = new Directory(Paths.document, "diary");
  directory.create({ idempotent: true });
  if (Platform.OS === "ios") {
    // File operations can reset the attribute, so it is set at every launch.
    requireNativeModule<BackupExclusionModule>("BackupExclusion").excludeFromBackup(
      directory.uri
    );
  }
  return directory;
}
