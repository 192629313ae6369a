import { expect, type Locator, type Page } from "@playwright/test";
import { readFile } from "node:fs/promises";

import type { AppActivity } from "@/device/system";
import { formatDate } from "@/domain/dateText";

import type { ToggleName } from "../../dev/standIns/toggles";

const CONTROL_ROLES = ["button", "tab", "radio", "checkbox", "switch"] as const;

/** Operates the app through roles, names and visible text. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Sets the clock to `localTime` and starts the app. */
  async launch(localTime = "2027-01-07T12:00"): Promise<void> {
    await this.page.addInitScript((time) => {
      localStorage.clockOffsetMs ??= new Date(time).getTime() - Date.now();
    }, localTime);
    await this.page.goto("/");
    await expect(this.getControl("More")).toBeVisible();
  }

  async launchDemo(): Promise<void> {
    await this.launch();
    await this.page.evaluate(() => window.cloche.loadDemoDiary());
    await this.page.reload();
  }

  async moveClock(localTime: string): Promise<void> {
    await this.page.evaluate((time) => window.cloche.moveClock(time), localTime);
  }

  async setToggle(name: ToggleName): Promise<void> {
    await this.page.evaluate(
      (toggle) => window.cloche.device.toggles.set(toggle, true),
      name
    );
    await this.setActivity("active");
  }

  async setActivity(activity: AppActivity): Promise<void> {
    await this.page.evaluate(
      (value) => window.cloche.device.lifecycle.emit(value),
      activity
    );
  }

  /** Presses the control `name` and answers its file chooser with `files`. */
  async chooseFiles(
    name: string,
    files: Parameters<Locator["setInputFiles"]>[0]
  ): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.tap(name)
    ]);
    await chooser.setFiles(files);
  }

  /** Presses the control `name` and returns the file that it downloads. */
  async download(
    name: string
  ): Promise<{ name: string; mimeType: string; buffer: Buffer }> {
    const [download] = await Promise.all([
      this.page.waitForEvent("download"),
      this.tap(name)
    ]);
    return {
      name: download.suggestedFilename(),
      mimeType: "application/octet-stream",
      buffer: await readFile(await download.path())
    };
  }

  listNotificationTimes(): Promise<string[]> {
    return this.page.evaluate(() =>
      window.cloche.device.notifier.pending.map(({ at }) => at)
    );
  }

  async waitForNotification(at: string): Promise<void> {
    await expect
      .poll(() => this.listNotificationTimes())
      .toContain(new Date(at).toISOString());
  }

  listFiles(directory: string): Promise<string[]> {
    return this.page.evaluate(
      async (path) => (await window.cloche.device.files.listFiles(path)).sort(),
      directory
    );
  }

  async readFile(path: string): Promise<Buffer> {
    return Buffer.from(
      (await this.page.evaluate(
        (filePath) => window.cloche.device.files.readFile(filePath),
        path
      )) ?? []
    );
  }

  /** Returns the last match, which belongs to the topmost sheet or dialog. */
  getControl(name: string | RegExp): Locator {
    return CONTROL_ROLES.map((role) =>
      this.page.getByRole("main").getByRole(role, { name, exact: true })
    )
      .reduce((union, locator) => union.or(locator))
      .last();
  }

  getField(name: string): Locator {
    return this.page.getByRole("textbox", { name, exact: true }).last();
  }

  /** Excludes the screens of inactive tabs and those under the top of a stack. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByRole("main")
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  async tap(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.getControl(name).click();
  }

  async fill(values: Record<string, string>): Promise<void> {
    for (const [name, text] of Object.entries(values))
      await this.getField(name).fill(text);
  }

  /** Presses the topmost submit button and waits until its form has closed. */
  async save(name = "Save"): Promise<void> {
    const button = await this.getControl(name).elementHandle();
    await button?.click();
    await button?.waitForElementState("hidden");
  }

  /** `date` must be in the month that the calendar opens on. */
  async pickDate(label: string, date: string): Promise<void> {
    await this.tap(new RegExp(`^${label}:`), formatDate(date));
  }

  async expectText(...texts: (string | RegExp)[]): Promise<void> {
    for (const text of texts) await expect(this.getText(text).first()).toBeVisible();
  }

  async expectNoText(text: string | RegExp): Promise<void> {
    await expect(this.getText(text)).toHaveCount(0);
  }

  async expectTile(label: string, value: string): Promise<void> {
    await expect(
      this.page.getByRole("group", { name: `${label}: ${value}`, exact: true }).first()
    ).toBeVisible();
  }
}
