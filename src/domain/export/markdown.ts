import { joinParts } from "../text";
import type { UpdateCard } from "./card";

/** Puts `text` on one line and escapes everything that Markdown could read as syntax. */
function escapeMarkdown(text: string): string {
  return text
    .trim()
    .replace(/\s+/g, " ")
    .replace(/[\\`*_[\]<>#|~&^$]|^[-+=]/g, "\\$&")
    .replace(/^(\d+)([.)]( |$))/, "$1\\$2");
}

export function renderCardMarkdown({
  title,
  overline,
  subtitle,
  climate,
  details,
  note
}: UpdateCard): string {
  const climateLine = joinParts(
    ...climate.map(({ label, value }) => `${label} ${value}`)
  );
  const listItems = [climateLine, ...details]
    .filter(Boolean)
    .map((line) => `- ${escapeMarkdown(line)}`);
  return [
    `## ${escapeMarkdown(title)}`,
    overline && `**${overline}**`,
    escapeMarkdown(subtitle),
    listItems.join("\n"),
    note && `> ${escapeMarkdown(note)}`
  ]
    .filter(Boolean)
    .join("\n\n");
}
