import { BACKUP_PASSWORD } from "../../test/support/crypto";
import type { AppDriver } from "./appDriver";

export async function startBackup(app: AppDriver, password = BACKUP_PASSWORD) {
  await app.tap("More", /^Back up/);
  await app.fill({ Password: password, "Password again": password });
  await app.tap("Create backup");
}

export async function saveBackup(app: AppDriver) {
  await startBackup(app);
  const file = await app.download("Save to a folder");
  await app.expectText("Last backup today");
  return file;
}

export async function chooseBackup(app: AppDriver, file) {
  await app.tap("More", /^Settings/);
  await app.chooseFiles("Restore a backup", file);
}

export async function confirmRestore(app: AppDriver) {
  await app.fill({ Password: BACKUP_PASSWORD });
  await app.tap("Open backup", "Replace my diary");
  await app.expectText("Diary restored");
}

export async function deleteEverything(app: AppDriver) {
  await app.tap("More", /^Settings/, "Delete all data");
  await app.fill({ "Type “delete”": "Delete " });
  await app.tap("Delete everything");
  await app.expectText("No grows yet");
}
