import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings";

import { settings } from "../schema/settings";
import { Repository } from "./base";

export class SettingsRepository extends Repository {
  async get(): Promise<Settings> {
    const rows = await this.orm.select().from(settings);
    return {
      ...DEFAULT_SETTINGS,
      ...Object.fromEntries(rows.map(({ key, value }) => [key, value]))
    };
  }

  async update(changes: Partial<Settings>): Promise<void> {
    for (const [key, value] of Object.entries(changes)) {
      await this.orm
        .insert(settings)
        .values({ key, value })
        .onConflictDoUpdate({ target: settings.key, set: { value } });
    }
  }
}
