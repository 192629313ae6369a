import * as fc from "fast-check";
import { unzipSync, zipSync } from "fflate";
import { spawnSync } from "node:child_process";
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { TAG_LENGTH } from "@/device/cipher";
import { DecryptingReader } from "@/services/backup/decryptingReader";
import { EncryptingWriter } from "@/services/backup/encryptingWriter";
import {
  createHeader,
  deriveBackupKey,
  FRAME_LENGTH,
  HEADER_LENGTH
} from "@/services/backup/header";
import { listZipEntries, readZipEntry } from "@/services/backup/zipReader";
import { ZipWriter } from "@/services/backup/zipWriter";
import { ProgressTracker } from "@/services/progressTracker";

import {
  addRawPhoto,
  createBackupBytes,
  dumpDiary,
  restoreBytes
} from "../support/backups";
import { BACKUP_PASSWORD } from "../support/crypto";
import { createBytesReader } from "../support/memoryFiles";
import { assertProperty } from "../support/property";
import { openSeededServices, openTestServices } from "../support/testDevice";

const STORED_FRAME_LENGTH = FRAME_LENGTH + TAG_LENGTH;
/** Spans three frames, and consists of ZIP signatures. */
const PHOTO_BYTES = Buffer.alloc(1_200_000, "PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06");

let source;
let backupBytes;

beforeAll(async () => {
  source = await openSeededServices();
  await addRawPhoto(source, "signatures", PHOTO_BYTES);
  backupBytes = await createBackupBytes(source);
});

function getFrame(index) {
  return backupBytes
    .subarray(HEADER_LENGTH + index * STORED_FRAME_LENGTH)
    .subarray(0, STORED_FRAME_LENGTH);
}

function flipBit(offset) {
  const bytes = Buffer.from(backupBytes);
  bytes[offset] ^= 1;
  return bytes;
}

async function encryptArchive(archive) {
  const { cache, cipher, random } = source.device;
  const output = await cache.createWriter("crafted");
  const writer = new EncryptingWriter(
    output,
    cipher,
    await deriveBackupKey(cipher, createHeader(random), BACKUP_PASSWORD)
  );
  await writer.write(archive);
  await writer.finish();
  return cache.readFile(await output.close());
}

async function decryptArchive(bytes) {
  await source.device.cache.writeFile("encrypted", bytes);
  const reader = await DecryptingReader.openVerified(
    source.device,
    "encrypted",
    BACKUP_PASSWORD,
    new ProgressTracker()
  );
  return reader.read(0, reader.size);
}

test("a photo that contains ZIP signatures survives a round trip", async () => {
  const target = await openTestServices();
  await restoreBytes(target, backupBytes);
  expect(dumpDiary(target.device)).toEqual(dumpDiary(source.device));
});

test.each([
  ["is empty", () => Buffer.alloc(0)],
  ["ends after the header", () => backupBytes.subarray(0, HEADER_LENGTH)],
  [
    "ends at a frame boundary",
    () => backupBytes.subarray(0, HEADER_LENGTH + 2 * STORED_FRAME_LENGTH)
  ],
  ["lacks its last byte", () => backupBytes.subarray(0, -1)],
  ["has an extra byte", () => Buffer.concat([backupBytes, Buffer.of(0)])],
  [
    "has reordered frames",
    () =>
      Buffer.concat([
        backupBytes.subarray(0, HEADER_LENGTH),
        getFrame(1),
        getFrame(0),
        getFrame(2)
      ])
  ],
  ...[0, 8, 9, 10, 13, 20, 50, 1_500_000].map((offset) => [
    `has a flipped bit at offset ${offset}`,
    () => flipBit(offset)
  ]),
  [
    "holds a path outside the vault",
    async () =>
      encryptArchive(
        zipSync(
          {
            ...unzipSync(await decryptArchive(backupBytes)),
            "photos/../cloche.jpg": Buffer.of(1)
          },
          { level: 0 }
        )
      )
  ]
])("a file that %s is rejected", async (_name, createBytes) => {
  await expect(
    restoreBytes(await openTestServices(), await createBytes())
  ).rejects.toThrow("Wrong password or damaged file");
});

test.each([FRAME_LENGTH - 1, FRAME_LENGTH, FRAME_LENGTH + 1])(
  "a plaintext of %d bytes survives a round trip",
  async (length) => {
    const plaintext = Buffer.alloc(length, "frame");
    expect(plaintext.equals(await decryptArchive(await encryptArchive(plaintext)))).toBe(
      true
    );
  }
);

test("a password matches in any Unicode normalization form", async () => {
  const bytes = await createBackupBytes(
    await openSeededServices(),
    "crème brûlée".normalize("NFD")
  );
  await expect(
    restoreBytes(await openTestServices(), bytes, "crème brûlée".normalize("NFC"))
  ).resolves.toBeDefined();
});

describe("the ZIP reader", () => {
  test("reads what an independent writer stored", async () => {
    await assertProperty(
      fc.asyncProperty(fc.array(fc.uint8Array(), { minLength: 1 }), async (contents) => {
        const reader = createBytesReader(zipSync({ ...contents }, { level: 0 }));
        const entries = [...(await listZipEntries(reader)).values()];
        expect(
          await Promise.all(entries.map((entry) => readZipEntry(reader, entry)))
        ).toEqual(contents);
      }),
      50
    );
  });

  test("reads an entry beyond 4 GiB in a ZIP64 archive", async () => {
    // The archive is a list of chunks that all reference one buffer.
    const filler = new Uint8Array(64 * 1024 * 1024);
    const chunks = [];
    let size = 0;
    const zip = new ZipWriter({
      async write(bytes) {
        chunks.push({ start: size, bytes });
        size += bytes.length;
      }
    });
    for (let index = 0; index < 65; index++)
      await zip.addEntry(`filler-${index}`, filler, { size: filler.length, crc: 0 });
    await zip.addEntry("last", Uint8Array.of(1, 2, 3));
    await zip.finish();

    const reader = {
      size,
      async read(offset, length) {
        const { start, bytes } = chunks.findLast((chunk) => chunk.start <= offset);
        return bytes.subarray(offset - start, offset - start + length);
      }
    };
    const entry = (await listZipEntries(reader)).get("last");
    expect(entry.headerOffset).toBeGreaterThan(2 ** 32);
    expect(await readZipEntry(reader, entry)).toEqual(Uint8Array.of(1, 2, 3));
  });
});

describe("the standalone script", () => {
  const directory = mkdtempSync(path.join(tmpdir(), "cloche-backup-"));
  afterAll(() => rmSync(directory, { recursive: true }));

  function runScript(password) {
    const [inputPath, outputPath] = ["cloche", "zip"].map((extension) =>
      path.join(directory, `${password}.${extension}`)
    );
    writeFileSync(inputPath, backupBytes);
    return {
      outputPath,
      ...spawnSync(
        process.execPath,
        ["scripts/decrypt-backup.mjs", inputPath, outputPath],
        { input: password, encoding: "utf8" }
      )
    };
  }

  test("decrypts a backup to its ZIP", () => {
    const entries = unzipSync(readFileSync(runScript(BACKUP_PASSWORD).outputPath));
    expect(Object.keys(entries)).toEqual([
      "manifest.json",
      "diary.sqlite",
      "photos/signatures.jpg",
      "photos/signatures.thumb.jpg"
    ]);
    expect(PHOTO_BYTES.equals(entries["photos/signatures.jpg"])).toBe(true);
  });

  test("leaves no output for a wrong password", () => {
    const { status, outputPath } = runScript("incorrect");
    expect([status, existsSync(outputPath)]).toEqual([1, false]);
  });
});
