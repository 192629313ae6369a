import Papa from "papaparse";

import { toLocalDate } from "../calendar";
import { calculateVpd } from "../climate";
import { listKeys } from "../collections";
import { formatTime } from "../dateText";
import { getEntryTitle } from "../entryText";
import { describeMixItems } from "../lab/mix";
import { ENTRY_MEASUREMENTS, ENTRY_TYPES, type EntrySummary } from "../logEntry";
import { joinNames } from "../text";
import type { Units } from "../units";

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";

export interface CsvFormat {
  units: Units;
  /** Spreadsheets in such locales also expect semicolons between cells. */
  usesDecimalComma: boolean;
}

/** A leading apostrophe makes a spreadsheet treat the cell as text. */
function neutralizeFormula(text: string): string {
  return /^\s*[=+\-@]/.test(text) ? `'${text}` : text;
}

function renderRows(rows: string[][], { usesDecimalComma }: CsvFormat): string {
  return `${Papa.unparse(rows, { delimiter: usesDecimalComma ? ";" : ",", quotes: (cell: string) => /[;\t]/.test(cell) })}\r\n`;
}

export function renderCsvHeader(format: CsvFormat): string {
  const measurementHeaders = Object.values(ENTRY_MEASUREMENTS).map(
    ({ label, quantity }) => {
      const unit = format.units.getUnit(quantity).label;
      return unit ? `${label} [${unit}]` : label;
    }
  );
  return (
    BYTE_ORDER_MARK +
    renderRows(
      [
        [
          "Date",
          "Time",
          "Type",
          "Kind",
          "Plants",
          ...measurementHeaders,
          "VPD [kPa]",
          "Mix",
          "Note"
        ]
      ],
      format
    )
  );
}

export function renderCsvEntries(entries: EntrySummary[], format: CsvFormat): string {
  const localizeNumber = (text = ""): string =>
    format.usesDecimalComma ? text.replace(".", ",") : text;

  return renderRows(
    entries.map((entry) => [
      toLocalDate(entry.at),
      formatTime(entry.at),
      ENTRY_TYPES[entry.type],
      getEntryTitle(entry),
      neutralizeFormula(joinNames(entry.plantNames)),
      ...listKeys(ENTRY_MEASUREMENTS).map((field) =>
        entry[field] === null
          ? ""
          : localizeNumber(
              format.units.formatNumber(ENTRY_MEASUREMENTS[field].quantity, entry[field])
            )
      ),
      localizeNumber(calculateVpd(entry)?.toFixed(2)),
      neutralizeFormula(entry.mix ? describeMixItems(entry.mix) : ""),
      neutralizeFormula(entry.note)
    ]),
    format
  );
}
