import { format } from "date-fns/format";
import * as fc from "fast-check";

import { groupBy } from "@/domain/collections";
import { ProgressTracker } from "@/services/progressTracker";
import { readSensorFile } from "@/services/sensorFiles";

import { assertProperty } from "../support/property";
import { readSensorLines, SENSOR_HEADER } from "../support/sensors";

const EXPECTED_DATA = {
  firstAt: "2026-03-31T14:02:00.000Z",
  total: { count: 1, tempC: { sum: expect.closeTo(22.5) }, humidityPct: { sum: 55 } }
};

test.each([
  [
    "a BOM and no-break spaces",
    [
      "\uFEFFTimestamp\u00A0every\u00A01 min, Temperature_Celsius,Relative_Humidity",
      "2026-03-31 14:02:00,22.5,55"
    ]
  ],
  [
    "a calibration note",
    [
      "Timestamp,Temperature (°F) (calibrated +0.0°C),Relative Humidity (%)",
      "2026-03-31 14:02,72.5,55"
    ]
  ],
  [
    "derived columns",
    [
      "Timestamp,Absolute_Humidity(g/m³),Dew point temp(°C),Temperature(℃),Relative_Humidity(%)",
      '"Mar 31, 2026 14:02:00",10,11,22.5,55'
    ]
  ],
  [
    "both units",
    [
      "serial,temperature(°C),humidity,temperature(°F),Timestamp",
      "0,22.5,55,72.5,2026/03/31 14:02:00"
    ]
  ],
  [
    "semicolons and decimal commas",
    ["sep=;", "Zeit;Temperatur (°C);Feuchte (%)", "31.03.2026 14:02;22,5;55,0"]
  ],
  [
    "the unit in a title row",
    [
      "Export",
      "Temperature Units,°F",
      "",
      "Time,Inside Temperature,Inside Relative Humidity",
      "",
      "3/31/2026 2:02:00\u202FPM,72.5,55"
    ]
  ],
  [
    "separate date and time columns",
    [
      "Readings",
      "Date,Time,Temperature_Celsius,Humidity,",
      "2026-03-31,14:02,22.5 °C,55 %,"
    ]
  ],
  ["a UTC offset", [SENSOR_HEADER, "2026-03-31T16:02:00+02:00,22.5,55"]],
  ["spreadsheet serial dates", [SENSOR_HEADER, "46112.5847222222,22.5,55"]]
])("reads a file with %s", async (_name, lines) => {
  expect((await readSensorLines(lines)).data).toMatchObject(EXPECTED_DATA);
});

test.each([
  [
    /Which sensor/,
    [
      "Time,Inside Temp (°C),Inside Humidity,Outside Temp (°C),Outside Humidity",
      "2026-03-31 14:02,22,55,5,80"
    ]
  ],
  [/°C or °F/, ["Time,Temperature,Humidity", "2026-03-31 14:02,22,55"]],
  [/day or the month first/, [SENSOR_HEADER, "01/02/2026 14:02,22,55"]]
])("asks %s instead of guessing", async (expectedPrompt, lines) => {
  expect((await readSensorLines(lines)).question.prompt).toMatch(expectedPrompt);
});

test("pairs a channel's columns by name", async () => {
  const lines = [
    "Time,Inside Temp (°C),Probe Temp (°C),Probe Humidity,Inside Humidity",
    "2026-03-31 14:02,5,22.5,55,80"
  ];
  expect((await readSensorLines(lines, { channelIndex: 1 })).data).toMatchObject(
    EXPECTED_DATA
  );
});

test("takes the date order from the header", async () => {
  expect(
    (
      await readSensorLines([
        "Time(dd/mm/yyyy),Temperature(°C),Humidity",
        "01/02/2026 9:00,22,55"
      ])
    ).data.firstAt
  ).toBe("2026-02-01T09:00:00.000Z");
});

test.each([
  "2026-03-31 14:03,,55",
  "2026-03-31 14:03,-,55",
  "2026-03-31 14:03,22,155",
  "2026-03-31 14:03,22,5,55",
  "2026-02-30 14:03,22,55",
  "Total,22,55"
])("skips and counts the row %p", async (row) => {
  expect(
    (await readSensorLines([SENSOR_HEADER, "2026-03-31 14:02,22.5,55", row, ",,"])).data
  ).toMatchObject({ ...EXPECTED_DATA, skippedRowCount: 1 });
});

test("rejects a file over 100 MB without reading it", async () => {
  await expect(
    readSensorFile({ size: 100_000_001 }, {}, new ProgressTracker())
  ).rejects.toThrow("over 100 MB");
});

test("loses no row at chunk boundaries", async () => {
  const { data } = await readSensorLines(
    [SENSOR_HEADER, ...Array(30_000).fill("2026-03-31 14:02,22.5,55")],
    {},
    "\r\n"
  );
  expect(data).toMatchObject({ total: { count: 30_000 }, skippedRowCount: 0 });
});

test("the hourly counts do not depend on how the file is written", async () => {
  const patterns = fc.constantFrom(
    "yyyy-MM-dd'T'HH:mm:ss",
    "dd.MM.yyyy HH:mm",
    "M/d/yy h:mm a",
    "d MMM yyyy H:mm",
    "HH:mm:ss dd/MM/yyyy"
  );
  await assertProperty(
    fc.asyncProperty(
      fc.array(fc.nat(4000), { minLength: 1, size: "medium" }),
      patterns,
      fc.constantFrom(",", ";", "\t"),
      fc.constantFrom("\n", "\r\n", "\r"),
      async (minutes, pattern, delimiter, lineEnd) => {
        const times = minutes.map((minute) => new Date(2026, 2, 20, 0, minute));
        const lines = [
          SENSOR_HEADER,
          ...times.map((time) => `${format(time, pattern)},0,55`)
        ].map((line) => line.replaceAll(",", delimiter));
        const expectedCounts = [
          ...groupBy(times, (time) => `${time.toISOString().slice(0, 13)}:00:00.000Z`)
        ]
          .map(([at, { length }]) => [at, length])
          .sort();

        const { data } = await readSensorLines(lines, {}, lineEnd);
        expect(data.hours.map(({ at, count }) => [at, count])).toEqual(expectedCounts);
      }
    ),
    60
  );
});

test("rejects two-digit years that come first", async () => {
  await expect(
    readSensorLines([SENSOR_HEADER, "26-12-20 10:00,22,55", "26-12-21 10:00,22,55"])
  ).rejects.toThrow("which part is the year");
});
