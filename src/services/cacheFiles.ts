import type { FileCache, FileWriter } from "@/device/files";

/** Creates the cache file `name` through `writeContent`. A failure leaves no partial file. */
export async function writeCacheFile<Result>(
  cache: FileCache,
  name: string,
  writeContent: (output: FileWriter) => Promise<Result>
): Promise<{ uri: string; result: Result }> {
  const output = await cache.createWriter(name);
  const result = await writeContent(output).catch(async (error: unknown) => {
    await cache.deleteFile(await output.close());
    throw error;
  });
  return { uri: await output.close(), result };
}
