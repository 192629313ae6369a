import { openConnection } from "@/device/expo/sqlite";

const mockStatement = {
  executeForRawResultAsync: jest.fn(),
  finalizeAsync: jest.fn(async () => undefined)
};

jest.mock("expo-sqlite", () => ({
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
