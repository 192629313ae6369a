// Generates the native projects in a temporary directory and checks their privacy settings.
import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";

const ALLOWED_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_NETWORK_STATE", // Grants no network access; libraries throw without it.
  "CAMERA",
  "DETECT_SCREEN_CAPTURE", // expo-screen-capture crashes on Android 14 without it.
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED", // Restores scheduled reminders after a restart.
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "VIBRATE"
].map((name) => `android.permission.${name}`);

const projectDirectory = mkdtempSync(path.join(tmpdir(), "cloche-prebuild-"));
after(() => rmSync(projectDirectory, { recursive: true }));

for (const name of ["package.json", "app.config.ts", "assets", "plugins", "modules"]) {
  cpSync(name, path.join(projectDirectory, name), { recursive: true });
}
symlinkSync(
  path.resolve("node_modules"),
  path.join(projectDirectory, "node_modules"),
  "junction"
);
execSync("npm run expo -- prebuild --no-install", { cwd: projectDirectory });

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

function listPermissions(manifest) {
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)].map(
    ([element, name]) => ({ name, isRemoved: element.includes('tools:node="remove"') })
  );
}

function readLibraryManifests() {
  const { packages } = JSON.parse(readFileSync("package-lock.json", "utf8"));
  const manifestPaths = [
    "android/src/main/AndroidManifest.xml",
    "android/src/main/AndroidManifestNew.xml",
    "android/src/release/AndroidManifest.xml",
    "ReactAndroid/src/main/AndroidManifest.xml"
  ];
  return Object.keys(packages)
    .flatMap((directory) =>
      manifestPaths.map((manifestPath) => path.join(directory, manifestPath))
    )
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, "utf8"));
}

const appManifest = readGeneratedFile("android/app/src/main/AndroidManifest.xml");
const blockedPermissions = listPermissions(appManifest)
  .filter(({ isRemoved }) => isRemoved)
  .map(({ name }) => name);

test("Android removes the INTERNET permission", () => {
  assert.ok(blockedPermissions.includes("android.permission.INTERNET"));
});

test("Android removes the launcher badge permissions", () => {
  assert.ok(blockedPermissions.includes("android.permission.READ_APP_BADGE"));
});

test("every permission of the app and its libraries is allowed or blocked", () => {
  const libraryManifests = readLibraryManifests();
  const unexpectedPermissions = [appManifest, ...libraryManifests]
    .flatMap(listPermissions)
    .map(({ name }) => name)
    .filter(
      (name) => !ALLOWED_PERMISSIONS.includes(name) && !blockedPermissions.includes(name)
    );
  assert.ok(libraryManifests.length > 0);
  assert.deepEqual(unexpectedPermissions, []);
});

test("Android's system backup is off", () => {
  assert.match(appManifest, /android:allowBackup="false"/);
  assert.match(appManifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
});

for (const section of ["cloud-backup", "device-transfer"]) {
  test(`Android's ${section} excludes every storage domain`, () => {
    const rules = readGeneratedFile(
      "android/app/src/main/res/xml/data_extraction_rules.xml"
    ).split(section)[1];
    for (const domain of ["root", "file", "database", "sharedpref", "external"]) {
      assert.ok(rules.includes(`<exclude domain="${domain}" path="." />`), domain);
    }
  });
}

test("iOS links the backup exclusion module", () => {
  assert.match(
    execSync("npx expo-modules-autolinking resolve --platform apple --json").toString(),
    /BackupExclusionModule/
  );
});

test("iOS declares no microphone, motion or background location use", () => {
  assert.doesNotMatch(
    readGeneratedFile("ios/Cloche/Info.plist"),
    /NS(Microphone|Motion|LocationAlways\w*)UsageDescription/
  );
});

test("iOS asks for the approximate location", () => {
  assert.match(
    readGeneratedFile("ios/Cloche/Info.plist"),
    /<key>NSLocationDefaultAccuracyReduced<\/key>\s*<true\/>/
  );
});

test("iOS has no push entitlement", () => {
  assert.doesNotMatch(
    readGeneratedFile("ios/Cloche/Cloche.entitlements"),
    /aps-environment/
  );
});
