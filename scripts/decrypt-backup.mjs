// Decrypts a Cloche backup to an ordinary ZIP file. Needs only Node.
// Usage: node decrypt-backup.mjs BACKUP OUTPUT.zip   (reads the password from standard input)
import { createDecipheriv, pbkdf2Sync } from "node:crypto";
import { open, rm } from "node:fs/promises";
import { createInterface } from "node:readline";

const HEADER_LENGTH = 53;
const TAG_LENGTH = 16;
const STORED_FRAME_LENGTH = 1024 * 1024 + TAG_LENGTH;
const MAX_ITERATIONS = 2_000_000;

async function readPassword() {
  process.stderr.write("Password: ");
  for await (const line of createInterface({ input: process.stdin })) return line;
  return "";
}

async function readBytes(file, length) {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length);
  return buffer.subarray(0, bytesRead);
}

function decryptFrame(frame, key, header, frameIndex, isLast) {
  const nonce = Buffer.concat([header.subarray(46)], 12);
  nonce.writeUInt32BE(frameIndex, 7);
  nonce[11] = isLast ? 1 : 0;
  try {
    const decipher = createDecipheriv("aes-256-gcm", key, nonce, {
      authTagLength: TAG_LENGTH
    })
      .setAAD(header)
      .setAuthTag(frame.subarray(-TAG_LENGTH));
    return Buffer.concat([
      decipher.update(frame.subarray(0, -TAG_LENGTH)),
      decipher.final()
    ]);
  } catch {
    throw new Error("Wrong password or damaged file");
  }
}

async function decryptBackup(input, output, password) {
  const header = await readBytes(input, HEADER_LENGTH);
  const frameCount = Math.ceil(
    ((await input.stat()).size - HEADER_LENGTH) / STORED_FRAME_LENGTH
  );
  if (
    frameCount < 1 ||
    header.toString("latin1", 0, 10) !== "CLOCHEBK\x01\x01" ||
    header.readUInt32BE(10) > MAX_ITERATIONS
  ) {
    throw new Error("The file is not a version 1 Cloche backup");
  }

  const key = pbkdf2Sync(
    password.normalize("NFC"),
    header.subarray(14, 46),
    header.readUInt32BE(10),
    32,
    "sha256"
  );
  for (let index = 0; index < frameCount; index++) {
    await output.appendFile(
      decryptFrame(
        await readBytes(input, STORED_FRAME_LENGTH),
        key,
        header,
        index,
        index === frameCount - 1
      )
    );
  }
}

const [inputPath, outputPath] = process.argv.slice(2);
let output;
try {
  if (!outputPath) throw new Error("Usage: node decrypt-backup.mjs BACKUP OUTPUT.zip");
  const input = await open(inputPath);
  const password = await readPassword();
  output = await open(outputPath, "wx", 0o600);
  await decryptBackup(input, output, password);
  await output.close();
  process.exit(0);
} catch (error) {
  if (output) await rm(outputPath);
  console.error(error.message);
  process.exit(1);
}
