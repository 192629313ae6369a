import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";

import type { Bytes } from "@/domain/bytes";

import type { ByteReader, FileCache, FileStore } from "../files";

const OUTGOING_DIRECTORY = "Outgoing";

/** The cache subdirectories in which libraries leave copies of the user's files. */
const CACHE_DIRECTORIES = [
  "ImagePicker",
  "ImageManipulator",
  "DocumentPicker",
  "Print",
  OUTGOING_DIRECTORY
];

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** The iOS document picker leaves a second copy of each file in `tmp/<bundle id>-Inbox`. */
function deletePickerInbox(): void {
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, "tmp");
  if (!temporaryDirectory.exists) return;
  for (const entry of temporaryDirectory.list()) {
    if (entry.name.endsWith("-Inbox")) entry.delete();
  }
}

function openFileReader(file: File): ByteReader {
  let handle = file.open(FileMode.ReadOnly);

  function readRange(offset: number, length: number): Bytes {
    handle.offset = offset;
    return handle.readBytes(length);
  }

  return {
    size: file.size,
    async read(offset, length) {
      try {
        return readRange(offset, length);
      } catch {
        // For a content URI, expo-file-system 57 does not retain the ParcelFileDescriptor,
        // so Android's garbage collector can close an open handle.
        handle = file.open(FileMode.ReadOnly);
        return readRange(offset, length);
      }
    },
    close: () => handle.close()
  };
}

export function createFileStore(root: Directory): FileStore {
  const rootUri = root.uri;
  return {
    getUri: (path) => Paths.join(rootUri, path),
    async listFiles(path) {
      const directory = new Directory(root, path);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    async readFile(path) {
      const file = new File(root, path);
      return file.exists ? file.bytes() : null;
    },
    async writeFile(path, bytes) {
      const file = new File(root, path);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    },
    async moveFile(fromPath, toPath) {
      const destination = new File(root, toPath);
      destination.parentDirectory.create({ idempotent: true });
      await new File(root, fromPath).move(destination, { overwrite: true });
    },
    async getFileSize(path) {
      const file = new File(root, path);
      return file.exists ? file.size : null;
    },
    getFreeBytes: async () => Paths.availableDiskSpace,
    deleteFile: async (path) => deleteIfExists(new File(root, path)),
    deleteDirectory: async (path) => deleteIfExists(new Directory(root, path))
  };
}

export const cache: FileCache = {
  readFile: (uri) => new File(uri).bytes(),
  deleteFile: async (uri) => deleteIfExists(new File(uri)),
  openReader: async (uri) => openFileReader(new File(uri)),
  async createWriter(name) {
    const file = new File(Paths.cache, OUTGOING_DIRECTORY, name);
    // Opening for writing does not truncate, so the file is recreated first.
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      async close() {
        handle.close();
        return file.uri;
      }
    };
  },
  async clear() {
    for (const name of CACHE_DIRECTORIES)
      deleteIfExists(new Directory(Paths.cache, name));
    if (Platform.OS === "ios") deletePickerInbox();
  }
};
