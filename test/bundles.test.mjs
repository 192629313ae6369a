// Checks the output of `npm run export:phone` through its source maps.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";

for (const platform of ["android", "ios"]) {
  test(`the ${platform} bundle has no demo data, stand-ins or test code`, () => {
    const directory = `build/phone/_expo/static/js/${platform}`;
    const sources = readdirSync(directory)
      .filter((name) => name.endsWith(".map"))
      .flatMap(
        (name) => JSON.parse(readFileSync(`${directory}/${name}`, "utf8")).sources
      );
    assert.ok(sources.includes("/src/App.tsx"));
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|e2e|bench)\//.test(source)),
      []
    );
  });
}
