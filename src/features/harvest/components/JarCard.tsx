import { memo, type ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { Card } from "@/components/layout/Card";
import { Text } from "@/components/Text";
import { formatDateTime } from "@/domain/dateText";
import {
  getCureDay,
  isBurpDue,
  toJarReminder,
  type JarSummary
} from "@/domain/harvest/jar";
import { describeDueTime } from "@/domain/reminders/reminder";
import { joinParts } from "@/domain/text";
import { useStackNavigation } from "@/routes";
import { useNow, useToday, useUnits } from "@/state/hooks";

export const JarCard = memo(function JarCard({ jar }: { jar: JarSummary }): ReactNode {
  const navigation = useStackNavigation();
  const now = useNow();
  const today = useToday();
  const units = useUnits();
  const isCuring = jar.status === "curing";
  const isDue = isBurpDue(jar, now);

  return (
    <Card
      title={jar.label}
      subtitle={joinParts(
        jar.strainName,
        `${units.formatValue("weight", jar.remainingG)} left`
      )}
      outlineTone={isDue ? "danger" : undefined}
      trailing={
        isCuring ? (
          <Badge tone="info" label={`Cure day ${getCureDay(jar, today)}`} />
        ) : (
          <Badge tone="good" label="Cured" />
        )
      }
      onPress={() => navigation.navigate("Jar", { jarId: jar.id })}
    >
      {isCuring && (
        <Text variant="label" tone={isDue ? "danger" : "text"}>
          {isDue
            ? describeDueTime(toJarReminder(jar), now)
            : `Next burp ${formatDateTime(jar.nextBurpAt, today)}`}
        </Text>
      )}
    </Card>
  );
});
