import { useMemo } from "react";

import type { QueryState } from "@/components/feedback/queryState";
import { useFocusedQueryOptions } from "@/components/useFocusedQueryOptions";
import { mergeDueJarReminders } from "@/domain/harvest/jar";
import { getDueStatus, sortReminders, type Reminder } from "@/domain/reminders/reminder";
import { useNow } from "@/state/hooks";

import { useListRemindersQuery } from "./queries";

/** Every reminder in display order, and the subset that is due now. */
export function useReminders(): {
  query: QueryState<Reminder[]>;
  dueReminders: Reminder[];
} {
  const now = useNow();
  const query = useListRemindersQuery(undefined, useFocusedQueryOptions());
  const data = useMemo(
    () => query.data && mergeDueJarReminders(sortReminders(query.data, now), now),
    [query.data, now]
  );
  return {
    query: { ...query, data },
    dueReminders:
      data?.filter((reminder) => getDueStatus(reminder, now) !== "upcoming") ?? []
  };
}
