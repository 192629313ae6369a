import type { ReactNode } from "react";

import { Card } from "@/components/layout/Card";
import { ListRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Caption } from "@/components/Text";
import type { RouteProps } from "@/routes";

export function MoreScreen({ navigation }: RouteProps<"MoreHome">): ReactNode {
  return (
    <Screen isTabRoot overline="Cloche" title="More">
      <ScrollBody>
        <Card title="This phone">
          <ListRow
            icon="cog-outline"
            title="Settings"
            subtitle="Units and theme"
            onPress={() => navigation.navigate("Settings")}
          />
        </Card>
        <Caption centered>No account, no cloud, no network.</Caption>
      </ScrollBody>
    </Screen>
  );
}
