import { CommonActions } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ListRow } from "@/components/layout/ListRow";
import {
  describeDueTime,
  getDueStatus,
  type Reminder
} from "@/domain/reminders/reminder";
import { joinParts } from "@/domain/text";
import { useStackNavigation } from "@/routes";
import { useNow } from "@/state/hooks";

import { REMINDER_KINDS } from "../reminderKinds";

const JAR_LIST_ROUTE = { name: "Harvest", params: { screen: "HarvestHome", pop: true } };

interface Props {
  reminder: Reminder;
  action: ReactNode;
}

export function ReminderRow({ reminder, action }: Props): ReactNode {
  const navigation = useStackNavigation();
  const now = useNow();
  const { icon, getRoute } = REMINDER_KINDS[reminder.kind];
  const { name, params } = reminder.mergedIds ? JAR_LIST_ROUTE : getRoute(reminder.id);
  return (
    <ListRow
      icon={icon}
      tone={getDueStatus(reminder, now) === "overdue" ? "danger" : "accent"}
      title={reminder.title}
      subtitle={joinParts(describeDueTime(reminder, now), reminder.detail)}
      trailing={action}
      onPress={() => navigation.dispatch(CommonActions.navigate(name, params))}
    />
  );
}
