/** A formatted value and its name. */
export interface Figure {
  label: string;
  value: string;
}

export const MAX_NAME_LENGTH = 120;
export const MISSING_VALUE = "–";

/** "1 plant", "3 plants" */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Letters that Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = {
  ß: "ss",
  ø: "o",
  ł: "l",
  đ: "d",
  æ: "ae",
  œ: "oe",
  ı: "i"
};

/** Lowercases `text` and removes its diacritics, for matching. */
export function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/[ßøłđæœı]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .trim();
}

/** Sorts in natural order ("Plant 2" before "Plant 10"), ignoring case and diacritics. */
export function sortByName<Item extends { name: string }>(
  items: readonly Item[]
): Item[] {
  // Precomputed keys avoid Intl.Collator, which crosses into native code per comparison in Hermes.
  return items
    .map((item) => ({
      item,
      key: normalizeText(item.name).replace(/\d+/g, (digits) => digits.padStart(9, "0"))
    }))
    .sort((left, right) => compareText(left.key, right.key))
    .map(({ item }) => item);
}

/** Compares by code unit, which is chronological order for ISO dates. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Shortens `name` where needed, so that the result is within `MAX_NAME_LENGTH`. */
export function appendToName(name: string, suffix: string): string {
  return name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
}

/** "Plant 2, Plant 10" */
export function joinNames(names: string[]): string {
  return sortByName(names.map((name) => ({ name })))
    .map(({ name }) => name)
    .join(", ");
}

/** Whether `name` needs the full width of a phone, rather than sharing its line. */
export function isLongName(name = ""): boolean {
  return name.length > 32;
}
