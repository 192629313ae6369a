import type { ReactNode } from "react";

import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryView } from "@/components/feedback/QueryView";
import { Card } from "@/components/layout/Card";
import { ListBody } from "@/components/layout/ListBody";
import { Screen } from "@/components/layout/Screen";
import { formatLongDate } from "@/domain/dateText";
import { DUE_STATUSES, getDueStatus } from "@/domain/reminders/reminder";
import { useNow, useToday } from "@/state/hooks";

import { NotificationBanner } from "../components/NotificationBanner";
import { ReminderRows } from "../components/ReminderRows";
import { useReminders } from "../useReminders";

export function TodayScreen(): ReactNode {
  const now = useNow();
  const { query } = useReminders();
  return (
    <Screen overline={formatLongDate(useToday())} title="Today and ahead">
      <QueryView query={query}>
        {(reminders) => (
          <ListBody
            gap={8}
            items={reminders}
            header={<NotificationBanner />}
            getHeading={(reminder) => DUE_STATUSES[getDueStatus(reminder, now)]}
            renderItem={(reminder) => (
              <Card>
                <ReminderRows reminders={[reminder]} />
              </Card>
            )}
            empty={
              <EmptyState
                icon="check-all"
                title="Nothing is due"
                message="Add a task or a watering reminder from a grow's Tasks section."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
