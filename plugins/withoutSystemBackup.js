const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod
} = require("expo/config-plugins");
const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");

const DOMAINS = [
  "root",
  "file",
  "database",
  "sharedpref",
  "external",
  "device_root",
  "device_file",
  "device_database",
  "device_sharedpref"
];
const EXCLUSIONS = DOMAINS.map(
  (domain) => `    <exclude domain="${domain}" path="." />`
).join("\n");

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

function referenceRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
  application.$["android:fullBackupContent"] = "false";
  return config;
}

async function writeRules(config) {
  const directory = path.join(
    config.modRequest.platformProjectRoot,
    "app/src/main/res/xml"
  );
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, "data_extraction_rules.xml"), RULES);
  return config;
}

/** From Android 12, `allowBackup: false` no longer stops device-to-device transfer. */
module.exports = function withoutSystemBackup(config) {
  return withDangerousMod(withAndroidManifest(config, referenceRules), [
    "android",
    writeRules
  ]);
};
