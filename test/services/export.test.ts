import * as fc from "fast-check";
import MarkdownIt from "markdown-it";
import Papa from "papaparse";
import { PNG } from "pngjs";

import { listKeys } from "@/domain/collections";
import { buildCard, CARD_TOGGLES, DEFAULT_CARD_TOGGLES } from "@/domain/export/card";
import { renderCardMarkdown } from "@/domain/export/markdown";
import { stripPngMetadata } from "@/domain/images/pngMetadata";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { createUnits } from "@/domain/units";
import { loadCardData } from "@/services/export/cardData";
import { shareJournalCsv } from "@/services/export/shareJournal";
import { ProgressTracker } from "@/services/progressTracker";

import { assertProperty } from "../support/property";
import { buildEntry, buildProject } from "../support/records";
import { openSeededServices } from "../support/testDevice";

const units = createUnits(DEFAULT_SETTINGS);

async function openDiaryWith(entryOverrides, projectOverrides = {}) {
  const services = await openSeededServices();
  await services.storage.write(async ({ entries, projects }) => {
    await projects.save(buildProject(projectOverrides));
    for (const [index, overrides] of entryOverrides.entries())
      await entries.save(buildEntry({ id: String(index), ...overrides }));
  });
  return services;
}

async function loadData(entryOverrides, projectOverrides) {
  const { storage } = await openDiaryWith(entryOverrides, projectOverrides);
  return storage.read((repositories) =>
    loadCardData(repositories, { projectId: "tent", today: "2027-06-21" })
  );
}

describe("a card", () => {
  test("averages VPD per reading", async () => {
    const { summary } = await loadData([
      { type: "climate", tempC: 28, humidityPct: 45 },
      { type: "climate", tempC: 18, humidityPct: 70 }
    ]);
    expect(summary.vpdKpa).toBeCloseTo(1.349, 3);
  });

  test("shows the light hours of its own period", async () => {
    const data = await loadData([], {
      lightHours: 12,
      lightChanges: [{ date: "2027-07-01", fromHours: 18, toHours: 12 }]
    });
    expect(buildCard(data, DEFAULT_CARD_TOGGLES, null, units).details).toEqual([
      "Indoor · 18 h light"
    ]);
  });

  test("has no climate badge without readings", async () => {
    expect(
      buildCard(
        await loadData([{ note: "Only a note" }]),
        DEFAULT_CARD_TOGGLES,
        null,
        units
      ).climate
    ).toEqual([]);
  });

  test("omits the grow's name, notes and dates by default", async () => {
    expect(
      JSON.stringify(
        buildCard(
          await loadData([{ note: "Private" }]),
          DEFAULT_CARD_TOGGLES,
          null,
          units
        )
      )
    ).not.toMatch(/Tent|Private|202\d/);
  });

  test("reveals neither latitude nor daylight under any combination of toggles", async () => {
    const data = await loadData(
      [{ type: "climate", tempC: 24, humidityPct: 60, note: "Sunny" }],
      { environment: "outdoor", latitude: 52.1, lightHours: null }
    );
    const equatorData = { ...data, project: { ...data.project, latitude: 0 } };
    const toggleNames = listKeys(CARD_TOGGLES);

    for (let bits = 0; bits < 2 ** toggleNames.length; bits++) {
      const toggles = Object.fromEntries(
        toggleNames.map((name, index) => [name, Boolean((bits >> index) & 1)])
      );
      const card = buildCard(data, toggles, null, units);
      expect(JSON.stringify(card) + renderCardMarkdown(card)).not.toMatch(
        /52|16\.5|latitude|daylight/i
      );
      expect(card).toEqual(buildCard(equatorData, toggles, null, units));
    }
  });
});

test("any text renders from Markdown as the same plain text", () => {
  const markdown = new MarkdownIt({ html: true });
  const syntaxText = fc
    .string({ unit: fc.constantFrom(..."\\`*_[]()<>#|~&!+-=.1a; \n"), minLength: 1 })
    .filter((text) => text.trim() !== "");
  assertProperty(
    fc.property(syntaxText, (text) => {
      const expected = markdown.utils.escapeHtml(text.trim().replace(/\s+/g, " "));
      const html = markdown.render(
        renderCardMarkdown({
          title: text,
          overline: "",
          subtitle: text,
          climate: [],
          details: [text],
          note: text
        })
      );
      expect(html.replaceAll("\n", "")).toBe(
        `<h2>${expected}</h2><p>${expected}</p><ul><li>${expected}</li></ul><blockquote><p>${expected}</p></blockquote>`
      );
    }),
    1000
  );
});

test("the PNG filter removes any ancillary chunk", () => {
  const png = PNG.sync.write(new PNG({ width: 2, height: 2 }));
  const headerLength = 33;
  assertProperty(
    fc.property(
      fc.constantFrom("tEXt", "iTXt", "eXIf", "tIME", "iCCP"),
      fc.uint8Array({ maxLength: 200 }),
      (type, payload) => {
        const chunk = Buffer.concat([
          Buffer.of(0, 0, 0, payload.length),
          Buffer.from(type),
          payload,
          Buffer.alloc(4)
        ]);
        expect(
          png.equals(
            stripPngMetadata(
              Buffer.concat([
                png.subarray(0, headerLength),
                chunk,
                png.subarray(headerLength)
              ])
            )
          )
        ).toBe(true);
      }
    )
  );
});

describe("the journal's CSV", () => {
  async function exportRows(entryOverrides, format = { units, usesDecimalComma: false }) {
    const services = await openDiaryWith(entryOverrides);
    await shareJournalCsv(services, "tent", format, new ProgressTracker());
    return Papa.parse(
      new TextDecoder().decode(await services.device.cache.readFile("journal.csv")),
      { header: true, skipEmptyLines: true }
    ).data;
  }

  test.each(["=1+1", "+1", "-1+2", "@SUM(A1)", "=1\n+1"])(
    "turns the note %p into text",
    async (note) => {
      expect(await exportRows([{ note }])).toMatchObject([{ Note: `'${note}` }]);
    }
  );

  test("keeps quotes, separators and line breaks in a note", async () => {
    const note = 'Süß, "sehr";\nzweite Zeile';
    expect(await exportRows([{ note }])).toMatchObject([{ Note: note }]);
  });

  test("uses the user's units and decimal separator", async () => {
    const format = {
      units: createUnits({ ...DEFAULT_SETTINGS, temperatureUnit: "fahrenheit" }),
      usesDecimalComma: true
    };
    expect(await exportRows([{ type: "climate", tempC: -19 }], format)).toMatchObject([
      { "Temperature [°F]": "-2,2" }
    ]);
  });

  test("includes every entry of a long journal once", async () => {
    const notes = Array.from({ length: 501 }, (_, index) => `Note ${index}`);
    expect(
      (await exportRows(notes.map((note) => ({ note })))).map(({ Note }) => Note).sort()
    ).toEqual(notes.sort());
  });
});
