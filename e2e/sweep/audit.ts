import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

/** Runs in the page. */
function findLayoutFaults(): string[] {
  const TARGET_SELECTOR =
    "button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]";
  const MIN_TARGET_SIZE = 44;

  function isInsidePager(element: Element): boolean {
    const parent = element.parentElement;
    if (!parent) return false;
    const { overflowX, transform } = getComputedStyle(parent);
    return (
      overflowX === "auto" ||
      overflowX === "scroll" ||
      new DOMMatrix(transform).e !== 0 ||
      isInsidePager(parent)
    );
  }

  const faults: string[] = [];
  for (const element of document.querySelectorAll("main *")) {
    const { left, right, width, height } = element.getBoundingClientRect();
    if (width === 0 || element.closest('[aria-hidden="true"], svg *, .system-dialog'))
      continue;

    const name = (element.getAttribute("aria-label") ?? element.textContent).slice(0, 40);
    if (
      (left < -1 || right > innerWidth + 1) &&
      !isInsidePager(element.firstElementChild ?? element)
    )
      faults.push(`Overflow: ${name}`);
    if (
      element.matches(TARGET_SELECTOR) &&
      Math.round(Math.min(width, height)) < MIN_TARGET_SIZE
    )
      faults.push(`Target of ${Math.round(width)} × ${Math.round(height)}: ${name}`);
  }
  return faults;
}

/** Returns sideways overflows, small targets and serious accessibility violations. */
export async function auditScreen(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include("main")
    .options({ resultTypes: ["violations"] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 160)}`
    );
  return [...new Set([...(await page.evaluate(findLayoutFaults)), ...seriousViolations])];
}
