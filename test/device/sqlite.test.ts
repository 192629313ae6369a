import {
  backupDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync
} from "expo-sqlite";

import { deserializeConnection, openConnection } from "@/device/expo/sqlite";

const mockStatement = {
  executeForRawResultAsync: jest.fn(),
  finalizeAsync: jest.fn(async () => undefined)
};

jest.mock("expo-sqlite", () => ({
  backupDatabaseAsync: jest.fn(),
  deserializeDatabaseAsync: jest.fn(),
  openDatabaseAsync: jest.fn(async () => ({ prepareAsync: async () => mockStatement }))
}));

test("binds the parameters, returns raw rows and finalizes the statement", async () => {
  mockStatement.executeForRawResultAsync.mockResolvedValue({
    getAllAsync: async () => [[1, "a"]]
  });
  const connection = await openConnection();

  expect(await connection.runQuery("SELECT ?, ?", [1, "a"])).toEqual([[1, "a"]]);
  expect(mockStatement.executeForRawResultAsync).toHaveBeenCalledWith([1, "a"]);
  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test("keeps the statement's error when finalizing also fails", async () => {
  mockStatement.executeForRawResultAsync.mockRejectedValue(new Error("disk full"));
  mockStatement.finalizeAsync.mockRejectedValueOnce(new Error("finalize failed"));
  const connection = await openConnection();

  await expect(connection.runQuery("INSERT")).rejects.toThrow("disk full");
});

test("opens an unshared connection in the given directory", async () => {
  await openConnection("file:///diary/");
  expect(openDatabaseAsync).toHaveBeenCalledWith(
    "cloche.db",
    { useNewConnection: true },
    "file:///diary/"
  );
});

test("copies a deserialized database over the open one", async () => {
  openDatabaseAsync.mockResolvedValueOnce("live");
  deserializeDatabaseAsync.mockResolvedValueOnce("snapshot");
  const connection = await openConnection();

  await connection.copyFrom(await deserializeConnection(Uint8Array.of(1)));
  expect(backupDatabaseAsync).toHaveBeenCalledWith({
    sourceDatabase: "snapshot",
    destDatabase: "live"
  });
});
