import { screen } from "@testing-library/react-native";
import Database from "better-sqlite3";

import {
  expectText,
  passPrompt,
  pressText,
  renderApp,
  typeText
} from "../support/renderApp";
import {
  createTestDevice,
  openSeededServices,
  openTestServices
} from "../support/testDevice";

test("a failed save shows an error, keeps the input and stores nothing", async () => {
  const { device } = await openTestServices();
  device.database.rejectInserts("projects");
  renderApp(device);

  await pressText("Create a grow");
  await typeText("Name", "Attic");
  await pressText("Save");

  await expectText(/couldn't save that/);
  expect(screen.getByDisplayValue("Attic")).toBeOnTheScreen();
  expect(device.database.listRows("projects")).toEqual([]);
});

test("a database from a newer version is reported and left unmodified", async () => {
  const { device } = await openTestServices();
  device.database.sqlite.pragma("user_version = 999");
  const originalBytes = device.database.sqlite.serialize();
  renderApp(device);

  await passPrompt(device);
  await expectText("This diary is from a newer Cloche");
  expect(device.database.sqlite.serialize().equals(originalBytes)).toBe(true);
});

test("a corrupt database gets the recovery screen, behind the lock", async () => {
  const device = createTestDevice();
  device.database.sqlite = new Database(Buffer.alloc(4096, "not a database"));
  renderApp(device);

  await expectText("Unlock");
  expect(
    screen.queryByText("Your diary won't open", { includeHiddenElements: true })
  ).toBeNull();
  await passPrompt(device);
  await expectText("Your diary won't open");
});

test("a rendering error gets the crash screen", async () => {
  const { device } = await openSeededServices();
  device.database.sqlite.exec("UPDATE plants SET stage_changes = '[null]'");
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  renderApp(device);

  await expectText("Something went wrong");
  consoleError.mockRestore();
});

test("a denied location leaves the latitude field for typing", async () => {
  renderApp(createTestDevice());
  await pressText("Create a grow", "Outdoor", "Use my location once");
  await expectText(/Type the latitude instead/);

  await typeText("Latitude", "0");
  await expectText("12.0 h");
});
