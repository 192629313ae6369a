import type { ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { mapQuery } from "@/components/feedback/queryState";
import { useRecordEditor } from "@/components/forms/useRecordEditor";
import { Card } from "@/components/layout/Card";
import { RecordList } from "@/components/layout/RecordList";
import {
  getTaskDueDate,
  toTaskReminder,
  type Task,
  type TaskSummary
} from "@/domain/task";
import { compareText } from "@/domain/text";
import { NotificationBanner } from "@/features/today/components/NotificationBanner";
import { ReminderRow } from "@/features/today/components/ReminderRow";
import { useStackNavigation } from "@/routes";

import { useListTasksQuery } from "../queries";
import { TaskAction } from "./TaskAction";
import { TaskSheet } from "./TaskSheet";

export function TasksSection({
  projectId,
  plantId
}: {
  projectId: string;
  plantId?: string;
}): ReactNode {
  const editor = useRecordEditor<Task>();
  const query = mapQuery(useListTasksQuery(), (tasks) =>
    tasks
      .filter((task) =>
        plantId ? task.plantId === plantId : task.subject.projectId === projectId
      )
      .sort((left, right) => compareText(getTaskDueDate(left), getTaskDueDate(right)))
  );

  return (
    <>
      <RecordList
        items={query}
        notice={<NotificationBanner />}
        renderItem={(task) => <TaskCard task={task} />}
        empty={{
          icon: "checkbox-marked-circle-outline",
          title: "No tasks",
          message:
            "Get a reminder to water, or for anything else, once or every few days."
        }}
        addAction={{
          label: "Add a task",
          onPress: () => editor.openNew({ plantId: plantId ?? null })
        }}
      />
      {editor.sheetProps && <TaskSheet {...editor.sheetProps} projectId={projectId} />}
    </>
  );
}

function TaskCard({ task }: { task: TaskSummary }): ReactNode {
  const navigation = useStackNavigation();
  const reminder = toTaskReminder(task);
  if (task.isPaused)
    return (
      <Card
        title={reminder.title}
        trailing={<Badge label="Paused" />}
        onPress={() => navigation.navigate("Task", { taskId: task.id })}
      />
    );
  return (
    <Card>
      <ReminderRow reminder={reminder} action={<TaskAction reminder={reminder} />} />
    </Card>
  );
}
