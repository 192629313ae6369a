import { getDocumentAsync } from "expo-document-picker";
import { Directory, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { documents } from "@/device/expo/documents";
import { cache } from "@/device/expo/files";
import { writeCacheFile } from "@/services/cacheFiles";

jest.mock("expo-document-picker", () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null }))
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

async function createOutgoingFile() {
  const name = "backup.cloche";
  const { uri } = await writeCacheFile(cache, name, (output) =>
    output.write(Uint8Array.of(1, 2, 3))
  );
  return { uri, name, mimeType: "application/octet-stream" };
}

test("the picker asks for a cache copy and reports a cancellation as null", async () => {
  expect(await documents.pickDocument()).toBeNull();
  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ copyToCacheDirectory: true })
  );
});

test("saving returns a URI from which the copy can be read back", async () => {
  const directory = new Directory(Paths.document, "picked");
  directory.create();
  Directory.pickDirectoryAsync = async () => directory;

  const copyUri = await documents.saveToDirectory(await createOutgoingFile());
  const reader = await cache.openReader(copyUri);
  expect(copyUri).toContain("/picked/");
  expect([...(await reader.read(1, 10))]).toEqual([2, 3]);
});

test.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])(
  "%s from the directory picker is a cancellation",
  async (code) => {
    Directory.pickDirectoryAsync = () => Promise.reject({ code });
    expect(await documents.saveToDirectory(await createOutgoingFile())).toBeNull();
  }
);

test("sharing passes the MIME type", async () => {
  const file = await createOutgoingFile();
  await documents.share(file);
  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: file.mimeType });
});
