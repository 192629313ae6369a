import type { FileStore } from "@/device/files";

const ROOT_DIRECTORY = "diary";

/** Returns the parent directory of `path`, creating it if needed, and the last path segment. */
async function resolvePath(path: string): Promise<[FileSystemDirectoryHandle, string]> {
  const names = [ROOT_DIRECTORY, ...path.split("/")];
  const lastName = names.pop() ?? "";
  let directory = await navigator.storage.getDirectory();
  for (const name of names)
    directory = await directory.getDirectoryHandle(name, { create: true });
  return [directory, lastName];
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === "NotFoundError") return null;
  throw error;
}

async function getFileHandle(
  path: string,
  options?: FileSystemGetFileOptions
): Promise<FileSystemFileHandle> {
  const [directory, name] = await resolvePath(path);
  return directory.getFileHandle(name, options);
}

async function deleteEntry(path: string): Promise<void> {
  const [directory, name] = await resolvePath(path);
  await directory.removeEntry(name, { recursive: true }).catch(ignoreNotFound);
}

/** Stores files in the origin private file system; public/file-server.js serves their URIs. */
export function createBrowserFileStore(): FileStore {
  void navigator.serviceWorker.register("/file-server.js");
  void navigator.serviceWorker.ready.then(({ active }) => active?.postMessage("claim"));

  return {
    getUri: (path) => `/${ROOT_DIRECTORY}/${path}`,
    async listFiles(path) {
      const [directory] = await resolvePath(`${path}/`);
      return Array.fromAsync(directory.keys());
    },
    async readFile(path) {
      const handle = await getFileHandle(path).catch(ignoreNotFound);
      return handle && new Uint8Array(await (await handle.getFile()).arrayBuffer());
    },
    async writeFile(path, bytes) {
      const stream = await (await getFileHandle(path, { create: true })).createWritable();
      await stream.write(bytes);
      await stream.close();
    },
    async moveFile(fromPath, toPath) {
      const file = await (await getFileHandle(fromPath)).getFile();
      await this.writeFile(toPath, new Uint8Array(await file.arrayBuffer()));
      await deleteEntry(fromPath);
    },
    async getFileSize(path) {
      return (await this.readFile(path))?.length ?? null;
    },
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    deleteFile: deleteEntry,
    deleteDirectory: deleteEntry
  };
}
