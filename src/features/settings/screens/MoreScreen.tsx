import type { ReactNode } from "react";

import { Card } from "@/components/layout/Card";
import { ListRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Caption } from "@/components/Text";
import { describeLastBackup } from "@/domain/reminders/backupReminder";
import type { RouteProps } from "@/routes";
import { useSetting, useToday } from "@/state/hooks";

export function MoreScreen({ navigation }: RouteProps<"MoreHome">): ReactNode {
  const today = useToday();
  const lastBackupAt = useSetting("lastBackupAt");
  return (
    <Screen isTabRoot overline="Cloche" title="More">
      <ScrollBody>
        <Card title="Your diary">
          <ListRow
            icon="calendar-check-outline"
            title="Today and ahead"
            subtitle="Everything that is due"
            onPress={() => navigation.navigate("Today")}
          />
          <ListRow
            icon="image-multiple-outline"
            title="Photo vault"
            subtitle="Hidden from your gallery"
            onPress={() => navigation.navigate("Vault", {})}
          />
          <ListRow
            icon="share-variant-outline"
            title="Export studio"
            subtitle="Update cards, Markdown and CSV"
            onPress={() => navigation.navigate("Studio", {})}
          />
          <ListRow
            icon="shovel"
            title="Soil batches"
            subtitle="Home mixes and their curing time"
            onPress={() => navigation.navigate("SoilList")}
          />
        </Card>
        <Card title="This phone">
          <ListRow
            icon="content-save-outline"
            title="Back up"
            subtitle={describeLastBackup(lastBackupAt, today)}
            onPress={() => navigation.navigate("Backup")}
          />
          <ListRow
            icon="cog-outline"
            title="Settings"
            subtitle="Lock, restore, units and reminders"
            onPress={() => navigation.navigate("Settings")}
          />
          <ListRow
            icon="shield-check-outline"
            title="Privacy"
            subtitle="What is stored, and where"
            onPress={() => navigation.navigate("Privacy")}
          />
        </Card>
        <Card title="Calculators">
          <ListRow
            icon="water-thermometer-outline"
            title="VPD and dew point"
            onPress={() => navigation.navigate("VpdCalculator")}
          />
          <ListRow
            icon="white-balance-sunny"
            title="Daily light integral"
            onPress={() => navigation.navigate("DailyLight")}
          />
        </Card>
        <Caption centered>No account, no cloud, no network.</Caption>
      </ScrollBody>
    </Screen>
  );
}
