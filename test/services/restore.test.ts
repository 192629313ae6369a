import Database from "better-sqlite3";

import { createServices } from "@/services";
import { createBackup } from "@/services/backup/createBackup";
import { rememberPassword } from "@/services/backup/passwordCheck";
import { deleteAllData } from "@/services/deleteAllData";
import { CancellationError, ProgressTracker } from "@/services/progressTracker";
import { startNewDiary } from "@/services/startNewDiary";
import { loadDiary } from "@/services/startup";
import { deleteTemporaryFiles } from "@/services/vault/temporaryFiles";

import { webCipher } from "../../dev/standIns/cipher";
import {
  addRawPhoto,
  createBackupBytes,
  dumpDiary,
  restoreBytes
} from "../support/backups";
import { BACKUP_PASSWORD } from "../support/crypto";
import { buildTask } from "../support/records";
import {
  createTestDevice,
  openSeededServices,
  openTestServices
} from "../support/testDevice";

let newDiary;
let backupBytes;

/** Has as many rows as any other diary from this function, and shares one photo with it. */
async function openDiaryNamed(name) {
  const services = await openSeededServices();
  await services.storage.write(({ projects }) => projects.update("tent", { name }));
  await addRawPhoto(services, "shared", Buffer.from("shared"));
  await addRawPhoto(services, name, Buffer.from(name));
  return services;
}

/** Makes the device's I/O calls fail from the one at `failureIndex`, once or from then on. */
function injectFailure({ database, files }, failureIndex, isPersistent) {
  const injection = { callCount: 0, isEnabled: true };
  const methods = [
    [files, ["writeFile", "moveFile", "deleteFile", "getFileSize"]],
    [database, ["runQuery", "runScript", "deserialize", "copyFrom"]]
  ];
  for (const [target, names] of methods) {
    for (const name of names) {
      const original = target[name].bind(target);
      target[name] = async (...parameters) => {
        const index = injection.callCount++;
        const fails =
          injection.isEnabled &&
          (isPersistent ? index >= failureIndex : index === failureIndex);
        if (fails && parameters[0] !== "ROLLBACK") throw new Error("Injected failure");
        return original(...parameters);
      };
    }
  }
  return injection;
}

beforeAll(async () => {
  // Key derivation is covered by backupFormat.test.ts, and would dominate these many restores.
  jest.spyOn(webCipher, "deriveKey").mockResolvedValue(new Uint8Array(32));
  const source = await openDiaryNamed("new");
  newDiary = dumpDiary(source.device);
  backupBytes = await createBackupBytes(source);
});

test.each([
  ["a single failure", false],
  ["a full disk", true]
])(
  "%s at any step leaves exactly the old diary or the new one",
  async (_name, isPersistent) => {
    const outcomes = new Set();
    for (let failureIndex = 0, hasFailed = true; hasFailed; failureIndex++) {
      const services = await openDiaryNamed("old");
      const oldDiary = dumpDiary(services.device);
      const injection = injectFailure(services.device, failureIndex, isPersistent);
      await Promise.allSettled([restoreBytes(services, backupBytes)]);
      hasFailed = injection.callCount > failureIndex;

      injection.isEnabled = false;
      const relaunched = await openTestServices(services.device);
      await deleteTemporaryFiles(relaunched);
      await relaunched.vault.purgeDeletedPhotos();

      const diary = dumpDiary(services.device);
      expect([oldDiary, newDiary]).toContainEqual(diary);
      outcomes.add(diary.records.projects[0].name);
    }
    expect([...outcomes]).toEqual(["old", "new"]);
  }
);

test("a database copy that silently does nothing is detected", async () => {
  const services = await openDiaryNamed("old");
  const oldDiary = dumpDiary(services.device);
  services.device.database.copyFrom = async () => undefined;
  await expect(restoreBytes(services, backupBytes)).rejects.toThrow();
  expect(dumpDiary(services.device)).toEqual(oldDiary);
});

test("a restore replaces a database that opens but has a corrupt table", async () => {
  const { device } = await openSeededServices();
  const { rootpage } = device.database.sqlite
    .prepare("SELECT rootpage FROM sqlite_master WHERE name = 'photos'")
    .get();
  device.database.sqlite = new Database(
    device.database.sqlite.serialize().fill(0xff, (rootpage - 1) * 4096, rootpage * 4096)
  );

  await restoreBytes(await openTestServices(device), backupBytes);
  expect(dumpDiary(device)).toEqual(newDiary);
});

test("too little free space is reported before any write", async () => {
  const services = await openTestServices();
  services.device.files.getFreeBytes = async () => 1000;
  await expect(restoreBytes(services, backupBytes)).rejects.toThrow(/more free space/);
  expect(services.device.files.listPaths()).toEqual([]);
});

test("a backup from a newer version is reported as such", async () => {
  const source = await openSeededServices();
  source.device.database.sqlite.pragma("user_version = 999");
  await expect(
    restoreBytes(await openTestServices(), await createBackupBytes(source))
  ).rejects.toThrow(/newer version/);
});

test("a missing photo is counted and blocks neither backup nor restore", async () => {
  const source = await openDiaryNamed("new");
  await source.device.files.deleteFile("photos/new.jpg");
  expect(
    await createBackup(source, BACKUP_PASSWORD, new ProgressTracker())
  ).toMatchObject({ missingPhotoCount: 1 });
  expect(
    (await restoreBytes(await openTestServices(), await createBackupBytes(source)))
      .missingPhotoCount
  ).toBe(1);
});

test("a photo deleted during a backup is still in it", async () => {
  const source = await openDiaryNamed("new");
  const tracker = new ProgressTracker(() =>
    source.storage
      .write(({ photos }) => photos.delete("new"))
      .then(() => source.vault.purgeDeletedPhotos())
  );
  expect(await createBackup(source, BACKUP_PASSWORD, tracker)).toMatchObject({
    manifest: { counts: { photos: 2 } },
    missingPhotoCount: 0
  });
});

test("a cancelled backup leaves no file", async () => {
  const source = await openDiaryNamed("new");
  const tracker = new ProgressTracker(() => tracker.cancel());
  await expect(createBackup(source, BACKUP_PASSWORD, tracker)).rejects.toThrow(
    CancellationError
  );
  expect(source.device.cache.listPaths()).toEqual([]);
});

test("a restore keeps this phone's lock settings", async () => {
  const services = await openTestServices();
  await services.lock.loadSettings({ lockOn: true, lockTimeoutMin: 5 });
  await restoreBytes(services, backupBytes);
  expect(await services.storage.read(({ settings }) => settings.get())).toMatchObject({
    lockOn: true,
    lockTimeoutMin: 5
  });
});

describe("with a database that cannot be opened", () => {
  const corruptDatabase = new Database(Buffer.alloc(4096, "not a database"));
  let services;

  beforeEach(async () => {
    services = createServices(createTestDevice());
    services.device.database.sqlite = corruptDatabase;
    await loadDiary(services);
  });

  test("a restore quarantines it", async () => {
    await restoreBytes(services, backupBytes);
    expect(services.device.database.quarantined).toEqual([corruptDatabase]);
    expect(dumpDiary(services.device)).toEqual(newDiary);
  });

  test("a new diary imports the vault's photos", async () => {
    await services.device.files.writeFile("photos/kept.jpg", Buffer.from("photo"));
    await startNewDiary(services, new ProgressTracker());
    expect(services.device.database.listRows("photos")).toMatchObject([{ id: "kept" }]);
  });
});

test("deleting all data leaves no records, files, notifications or secrets", async () => {
  const services = await openDiaryNamed("old");
  const { cache, database, files, notifier, secrets } = services.device;
  await services.storage.write(({ tasks }) => tasks.save(buildTask()));
  await services.reconciler.reconcile();
  await rememberPassword(services.device, BACKUP_PASSWORD);
  await createBackupBytes(services);

  await deleteAllData(services);
  expect([
    ...database.listRows("sqlite_master"),
    ...files.listPaths(),
    ...cache.listPaths(),
    ...notifier.pending
  ]).toEqual([]);
  expect(await secrets.readSecret("backupPasswordCheck")).toBeNull();
});
