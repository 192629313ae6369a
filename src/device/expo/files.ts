import { Directory, File, Paths } from "expo-file-system";

import type { FileCache, FileStore } from "../files";

/** The cache subdirectories in which libraries leave copies of the user's files. */
const CACHE_DIRECTORIES = ["ImagePicker", "ImageManipulator"];

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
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
    deleteFile: async (path) => deleteIfExists(new File(root, path)),
    deleteDirectory: async (path) => deleteIfExists(new Directory(root, path))
  };
}

export const cache: FileCache = {
  readFile: (uri) => new File(uri).bytes(),
  deleteFile: async (uri) => deleteIfExists(new File(uri)),
  async clear() {
    for (const name of CACHE_DIRECTORIES)
      deleteIfExists(new Directory(Paths.cache, name));
  }
};
