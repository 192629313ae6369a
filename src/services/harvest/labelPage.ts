import escapeHtml from "escape-html";
import { toString as renderQrCode } from "qrcode";

import { toLocalDate } from "@/domain/calendar";
import { splitIntoChunks } from "@/domain/collections";
import { formatDate } from "@/domain/dateText";
import type { JarSummary } from "@/domain/harvest/jar";
import { encodeJarCode } from "@/domain/harvest/jarCode";

/** 2 × 6 labels cover 180 × 240 mm, inside the margins of both A4 and Letter. */
const LABELS_PER_PAGE = 12;
const QUIET_ZONE_MODULES = 4;
const MAX_LARGE_TEXT_LENGTH = 60;

const STYLES = `
  @page { margin: 12mm; }
  * { box-sizing: border-box; margin: 0; }
  body { font: 10pt/1.25 system-ui, sans-serif; color: black; background: white; }
  section { display: flex; flex-wrap: wrap; width: 180.5mm; margin: auto; }
  section + section { break-before: page; }
  article { display: flex; align-items: center; gap: 1mm; width: 90mm; height: 40mm;
    padding: 2mm; overflow: hidden; overflow-wrap: anywhere; border: 0.2mm dashed silver; }
  svg { flex: none; width: 35mm; height: 35mm; }
  h1 { margin-bottom: 1mm; font-size: 1.35em; line-height: 1.15; }
  .dense { font-size: 6.5pt; }`;

async function renderLabel(jar: JarSummary): Promise<string> {
  const strainName = jar.strainName ?? "";
  const isDense = jar.label.length + strainName.length > MAX_LARGE_TEXT_LENGTH;
  return `
    <article class="${isDense ? "dense" : ""}">
      ${await renderQrCode(encodeJarCode(jar), { type: "svg", margin: QUIET_ZONE_MODULES })}
      <div>
        <h1>${escapeHtml(jar.label)}</h1>
        <p>${escapeHtml(strainName)}</p>
        <p>Sealed ${formatDate(toLocalDate(jar.sealedAt))}</p>
      </div>
    </article>`;
}

/** Returns a self-contained HTML document whose policy forbids every load. */
export async function renderLabelPage(jars: JarSummary[]): Promise<string> {
  const pages = splitIntoChunks(
    await Promise.all(jars.map(renderLabel)),
    LABELS_PER_PAGE
  );
  return `<!doctype html>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
    <title>Labels</title>
    <style>${STYLES}</style>
    ${pages.map((labels) => `<section>${labels.join("")}</section>`).join("")}`;
}
