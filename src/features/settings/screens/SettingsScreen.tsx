import type { ReactNode } from "react";

import { toOptions } from "@/components/controls/options";
import { Card } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import {
  EC_SCALES,
  TEMPERATURE_UNITS,
  THEME_MODES,
  VOLUME_UNITS
} from "@/domain/settings";
import { DataCard } from "@/features/backup/components/DataCard";
import { LockSettingsCard } from "@/features/lock/components/LockSettingsCard";
import { NotificationBanner } from "@/features/today/components/NotificationBanner";

import { QuietHoursField } from "../components/QuietHoursField";
import { SettingChoice } from "../components/SettingChoice";

const BURP_INTERVAL_OPTIONS = [4, 6, 8, 12, 24].map((value) => ({
  value,
  label: `${value} h`
}));

export function SettingsScreen(): ReactNode {
  return (
    <Screen overline="Your way" title="Settings">
      <ScrollBody>
        <LockSettingsCard />
        <DataCard />
        <Card title="Units">
          <SettingChoice
            setting="temperatureUnit"
            label="Temperature"
            options={toOptions(TEMPERATURE_UNITS)}
          />
          <SettingChoice
            setting="volumeUnit"
            label="Volume"
            hint="With gallons, heights are in inches and airflow is in CFM."
            options={toOptions(VOLUME_UNITS)}
          />
          <SettingChoice
            setting="ecScale"
            label="Feed strength"
            hint="Your meter's manual names its ppm scale."
            options={toOptions(EC_SCALES)}
          />
        </Card>
        <Card title="Reminders">
          <NotificationBanner />
          <QuietHoursField />
          <SettingChoice
            setting="defaultBurpH"
            label="Burp a new jar every"
            hint="For its first week; then daily, and weekly from week 3. Applies from each jar's next burp."
            options={BURP_INTERVAL_OPTIONS}
          />
        </Card>
        <Card title="Appearance">
          <SettingChoice
            setting="themeMode"
            label="Theme"
            options={toOptions(THEME_MODES)}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
