import {
  renderCsvEntries,
  renderCsvHeader,
  type CsvFormat
} from "@/domain/export/journalCsv";
import type { EntrySummary } from "@/domain/logEntry";

import type { Services } from "..";
import { writeCacheFile } from "../cacheFiles";
import type { ProgressTracker } from "../progressTracker";

const FILE_NAME = "journal.csv";
const ENTRIES_PER_CHUNK = 250;

export async function shareJournalCsv(
  { device, storage }: Services,
  projectId: string,
  format: CsvFormat,
  tracker: ProgressTracker
): Promise<void> {
  const encoder = new TextEncoder();
  const { entryCount } = await storage.read(({ projects }) =>
    projects.countContents(projectId)
  );

  const { uri } = await writeCacheFile(device.cache, FILE_NAME, async (output) => {
    await output.write(encoder.encode(renderCsvHeader(format)));
    let page: EntrySummary[] = [];
    for (
      let writtenCount = 0;
      writtenCount < entryCount;
      writtenCount += ENTRIES_PER_CHUNK
    ) {
      await tracker.report("Writing the journal", writtenCount / entryCount);
      const cursor = page.at(-1) ?? null;
      page = await storage.read(({ entries }) =>
        entries.listPage({ projectId }, cursor, ENTRIES_PER_CHUNK)
      );
      await output.write(encoder.encode(renderCsvEntries(page, format)));
    }
  });
  await device.documents.share({ uri, name: FILE_NAME, mimeType: "text/csv" });
}
