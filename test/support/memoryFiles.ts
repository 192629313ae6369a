import type { ByteReader, FileCache, FileStore, FileWriter } from "@/device/files";
import { concatBytes, type Bytes } from "@/domain/bytes";

export function createBytesReader(bytes: Bytes): ByteReader {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
    close: () => undefined
  };
}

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

  async moveFile(fromPath: string, toPath: string) {
    this.contents.set(toPath, await this.readFile(fromPath));
    this.contents.delete(fromPath);
  }

  async getFileSize(path: string) {
    return this.contents.get(path)?.length ?? null;
  }

  async getFreeBytes() {
    return Infinity;
  }

  async openReader(path: string) {
    return createBytesReader(await this.readFile(path));
  }

  async createWriter(path: string): Promise<FileWriter> {
    const parts: Bytes[] = [];
    return {
      write: async (bytes) => void parts.push(bytes.slice()),
      close: () => this.writeFile(path, concatBytes(parts)).then(() => path)
    };
  }

  async clear() {
    this.contents.clear();
  }
}
