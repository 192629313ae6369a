import type { FileCache, FileStore } from "@/device/files";
import type { Bytes } from "@/domain/bytes";

/** Serves as both the `FileStore` and the `FileCache`; use one instance for each. */
export class MemoryFiles implements FileStore, FileCache {
  readonly contents = new Map<string, Bytes>();

  listPaths(): string[] {
    return [...this.contents.keys()].sort();
  }

  getUri(path: string) {
    return `memory://${path}`;
  }

  async listFiles(directory: string) {
    return this.listPaths()
      .filter((path) => path.startsWith(`${directory}/`))
      .map((path) => path.slice(directory.length + 1));
  }

  async readFile(path: string) {
    return (this.contents.get(path) ?? null) as Bytes;
  }

  async writeFile(path: string, bytes: Bytes) {
    this.contents.set(path, new Uint8Array(bytes));
  }

  async deleteFile(path: string) {
    this.contents.delete(path);
  }

  async deleteDirectory(directory: string) {
    for (const name of await this.listFiles(directory))
      this.contents.delete(`${directory}/${name}`);
  }

  async clear() {
    this.contents.clear();
  }
}
