import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Card } from "@/components/layout/Card";
import type { Reminder } from "@/domain/reminders/reminder";
import { useStackNavigation } from "@/routes";

import { NotificationBanner } from "./NotificationBanner";
import { ReminderRows } from "./ReminderRows";

const MAX_ROWS = 3;

export function TodayCard({ dueReminders }: { dueReminders: Reminder[] }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <>
      <Card highlighted overline="Today">
        <ReminderRows reminders={dueReminders.slice(0, MAX_ROWS)} />
        {dueReminders.length > MAX_ROWS && (
          <Button
            variant="plain"
            label={`See all ${dueReminders.length}`}
            onPress={() => navigation.navigate("Today")}
          />
        )}
      </Card>
      <NotificationBanner />
    </>
  );
}
