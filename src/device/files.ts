import type { Bytes } from "@/domain/bytes";

/** App-private files that the system does not back up. Paths are relative to its root. */
export interface FileStore {
  getUri(path: string): string;
  /** Returns file names; empty when `directory` does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Returns null when `path` does not exist. */
  readFile(path: string): Promise<Bytes | null>;
  /** Creates missing parent directories and replaces an existing file. */
  writeFile(path: string, bytes: Bytes): Promise<void>;
  /** Does nothing when `path` does not exist. */
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
  /** Replaces an existing file at `toPath`. */
  moveFile(fromPath: string, toPath: string): Promise<void>;
  /** Returns null when `path` does not exist. */
  getFileSize(path: string): Promise<number | null>;
  getFreeBytes(): Promise<number>;
}

export interface ByteReader {
  size: number;
  /** Returns fewer than `length` bytes only at the end of the data. */
  read(offset: number, length: number): Promise<Bytes>;
  close(): void;
}

export interface FileWriter {
  write(bytes: Bytes): Promise<void>;
  /** Returns the file's URI. */
  close(): Promise<string>;
}

/** The temporary files that pickers and encoders create, addressed by URI. */
export interface FileCache {
  readFile(uri: string): Promise<Bytes>;
  deleteFile(uri: string): Promise<void>;
  openReader(uri: string): Promise<ByteReader>;
  createWriter(name: string): Promise<FileWriter>;
  clear(): Promise<void>;
}
