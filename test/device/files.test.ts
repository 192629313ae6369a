import { Directory, File, Paths } from "expo-file-system";

import { createDatabaseDriver } from "@/device/expo/database";
import { cache, createFileStore } from "@/device/expo/files";
import { preparePrivateDirectory } from "@/device/expo/privateDirectory";

const mockExcludeFromBackup = jest.fn();

jest.mock("expo-sqlite", () => ({}));
// expo-file-system runs on the in-memory mock that it ships for Jest.
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireNativeModule: () => ({ excludeFromBackup: mockExcludeFromBackup })
}));

test("the private directory is excluded from iOS backups", () => {
  const { uri } = preparePrivateDirectory();
  expect(mockExcludeFromBackup).toHaveBeenCalledWith(uri);
});

test("writing creates the parent directory and replaces the content", async () => {
  const files = createFileStore(preparePrivateDirectory());
  await files.writeFile("photos/a.jpg", Uint8Array.of(1, 2, 3));
  await files.writeFile("photos/a.jpg", Uint8Array.of(4));
  expect([...(await files.readFile("photos/a.jpg"))]).toEqual([4]);
  expect(await files.listFiles("photos")).toEqual(["a.jpg"]);
});

test("a missing path is not an error", async () => {
  const files = createFileStore(preparePrivateDirectory());
  await files.deleteFile("missing/a.jpg");
  expect(await files.readFile("missing/a.jpg")).toBeNull();
  expect(await files.listFiles("missing")).toEqual([]);
});

test("clearing the cache deletes the picker's copies", async () => {
  const copy = new File(Paths.cache, "ImagePicker/copy.jpg");
  copy.create({ intermediates: true });
  await cache.clear();
  expect(copy.exists).toBe(false);
});

test("clearing the cache on iOS deletes only the picker's inbox from tmp", async () => {
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, "tmp");
  for (const path of ["app.cloche.diary-Inbox/sensor.csv", "WebKit/data"])
    new File(temporaryDirectory, path).create({ intermediates: true });
  await cache.clear();
  expect(temporaryDirectory.list().map(({ name }) => name)).toEqual(["WebKit"]);
});

describe("a reader whose file descriptor was closed", () => {
  const file = new File(Paths.cache, "backup.cloche");
  const closedHandle = {
    readBytes() {
      throw new Error("Bad file descriptor");
    }
  };

  beforeEach(() => {
    file.create({ overwrite: true });
    file.write(Uint8Array.of(1, 2, 3));
  });
  afterEach(() => File.prototype.open.mockRestore());

  test("reopens the file and reads at the requested offset", async () => {
    jest.spyOn(File.prototype, "open").mockReturnValueOnce(closedHandle);
    const reader = await cache.openReader(file.uri);
    expect([...(await reader.read(1, 2))]).toEqual([2, 3]);
  });

  test("rejects when the reopened file fails too", async () => {
    jest.spyOn(File.prototype, "open").mockReturnValue(closedHandle);
    const reader = await cache.openReader(file.uri);
    await expect(reader.read(1, 2)).rejects.toThrow("Bad file descriptor");
  });
});

describe("the database files", () => {
  const directory = new Directory(Paths.document, "database");
  const driver = createDatabaseDriver(directory);
  const listNames = () =>
    directory
      .list()
      .map(({ name }) => name)
      .sort();

  beforeEach(async () => {
    for (const name of ["cloche.db", "cloche.db-journal"])
      new File(directory, name).create({ intermediates: true, overwrite: true });
    await driver.quarantine();
  });
  afterEach(() => directory.delete());

  test("are quarantined together", () => {
    expect(listNames()).toEqual([
      expect.stringMatching(/unreadable-\d+$/),
      expect.stringMatching(/unreadable-\d+-journal$/)
    ]);
  });

  test("are deleted even after being quarantined", async () => {
    await driver.deleteAll();
    expect(listNames()).toEqual([]);
  });
});
