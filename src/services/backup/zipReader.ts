import { strFromU8 } from "fflate";

import type { ByteReader } from "@/device/files";
import { toDataView, type Bytes } from "@/domain/bytes";

import { DamagedBackupError } from "./errors";

// Reads by the central directory. fflate's streaming reader finds the end of an entry by
// searching for a signature, and so truncates photos that happen to contain one.

const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 };
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;

export interface ZipEntry {
  size: number;
  headerOffset: number;
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function readRecord(
  reader: ByteReader,
  offset: number,
  record: typeof END_RECORD
): Promise<DataView> {
  const view = toDataView(await reader.read(offset, record.length));
  if (view.getUint32(0, true) !== record.signature) throw new DamagedBackupError();
  return view;
}

async function readCentralDirectory(reader: ByteReader): Promise<Bytes> {
  const endOffset = reader.size - END_RECORD.length;
  const end = await readRecord(reader, endOffset, END_RECORD);
  if (end.getUint32(16, true) !== ZIP64_PLACEHOLDER)
    return reader.read(end.getUint32(16, true), end.getUint32(12, true));

  const locator = await readRecord(
    reader,
    endOffset - ZIP64_LOCATOR.length,
    ZIP64_LOCATOR
  );
  const end64 = await readRecord(reader, readUint64(locator, 8), ZIP64_END_RECORD);
  return reader.read(readUint64(end64, 48), readUint64(end64, 40));
}

/** Returns the 64-bit values that replace a header's placeholder fields, in field order. */
function readZip64Values(extra: DataView): number[] {
  for (let offset = 0; offset < extra.byteLength;) {
    const length = extra.getUint16(offset + 2, true);
    if (extra.getUint16(offset, true) === ZIP64_EXTRA_ID) {
      return Array.from({ length: Math.floor(length / 8) }, (_, index) =>
        readUint64(extra, offset + 4 + index * 8)
      );
    }
    offset += 4 + length;
  }
  return [];
}

/** Returns the entries by name, in archive order. Rejects compressed entries. */
export async function listZipEntries(reader: ByteReader): Promise<Map<string, ZipEntry>> {
  const entries = new Map<string, ZipEntry>();
  let directory = await readCentralDirectory(reader);

  while (directory.length > 0) {
    const header = toDataView(directory);
    const isStored = header.getUint16(10, true) === 0;
    if (header.getUint32(0, true) !== CENTRAL_HEADER.signature || !isStored)
      throw new DamagedBackupError();

    const nameEnd = CENTRAL_HEADER.length + header.getUint16(28, true);
    const extraEnd = nameEnd + header.getUint16(30, true);
    const zip64Values = readZip64Values(
      toDataView(directory.subarray(nameEnd, extraEnd))
    );
    const [size = 0, , headerOffset = 0] = [24, 20, 42]
      .map((fieldOffset) => header.getUint32(fieldOffset, true))
      .map((value) =>
        value === ZIP64_PLACEHOLDER ? (zip64Values.shift() ?? value) : value
      );

    entries.set(strFromU8(directory.subarray(CENTRAL_HEADER.length, nameEnd)), {
      size,
      headerOffset
    });
    directory = directory.subarray(extraEnd + header.getUint16(32, true));
  }
  return entries;
}

export async function readZipEntry(
  reader: ByteReader,
  { size, headerOffset }: ZipEntry
): Promise<Bytes> {
  const header = await readRecord(reader, headerOffset, LOCAL_HEADER);
  return reader.read(
    headerOffset +
      LOCAL_HEADER.length +
      header.getUint16(26, true) +
      header.getUint16(28, true),
    size
  );
}
