import type { ReactNode } from "react";

import { Chip } from "@/components/controls/Chip";
import { mapQuery } from "@/components/feedback/queryState";
import { QueryScreen } from "@/components/feedback/QueryView";
import { useFeedback } from "@/components/feedback/useFeedback";
import { Card } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Row } from "@/components/layout/Stack";
import { RecordMenu } from "@/components/sheets/RecordMenu";
import { useDisclosure } from "@/components/useDisclosure";
import { describeLastWatering } from "@/domain/plantText";
import { describeDueTime } from "@/domain/reminders/reminder";
import { snoozeTask, toTaskReminder, type TaskSummary } from "@/domain/task";
import { formatCount } from "@/domain/text";
import { useStackNavigation, type RouteProps } from "@/routes";
import { useNow, useToday } from "@/state/hooks";

import { TaskAction } from "../components/TaskAction";
import { TaskSheet } from "../components/TaskSheet";
import {
  useDeleteTaskMutation,
  useListTasksQuery,
  useSaveTaskMutation
} from "../queries";

const SNOOZE_DAYS = [1, 3, 7];

export function TaskScreen({ route }: RouteProps<"Task">): ReactNode {
  const query = mapQuery(useListTasksQuery(), (tasks) =>
    tasks.find(({ id }) => id === route.params.taskId)
  );
  return (
    <QueryScreen title="Task" query={query}>
      {(task) => <TaskDetail task={task} />}
    </QueryScreen>
  );
}

function TaskDetail({ task }: { task: TaskSummary }): ReactNode {
  const navigation = useStackNavigation();
  const now = useNow();
  const today = useToday();
  const editSheet = useDisclosure();
  const { runMutation, showMessage } = useFeedback();
  const [saveTask] = useSaveTaskMutation();
  const [deleteTask] = useDeleteTaskMutation();
  const reminder = toTaskReminder(task);
  const { subject, repeatDays } = task;

  return (
    <Screen
      overline={subject.name}
      title={reminder.title}
      actions={
        <RecordMenu
          noun="task"
          onEdit={editSheet.open}
          deletion={{
            name: reminder.title,
            message: "Its reminders stop. Its journal notes stay.",
            deleteRecord: () => deleteTask(task.id)
          }}
        />
      }
    >
      <ScrollBody>
        <Card
          highlighted
          overline={repeatDays ? `Every ${formatCount(repeatDays, "day")}` : "Once"}
          title={task.isPaused ? "Paused" : describeDueTime(reminder, now)}
          subtitle={
            task.kind === "watering"
              ? describeLastWatering(subject.lastWateredAt, today)
              : undefined
          }
        >
          <TaskAction
            variant="filled"
            reminder={reminder}
            onCompleted={navigation.goBack}
          />
        </Card>
        <Card title="Snooze">
          <Row wrap>
            {SNOOZE_DAYS.map((dayCount) => (
              <Chip
                key={dayCount}
                label={formatCount(dayCount, "day")}
                onPress={() =>
                  runMutation(saveTask(snoozeTask(task, dayCount, today)), () =>
                    showMessage("Snoozed", () => saveTask(task))
                  )
                }
              />
            ))}
          </Row>
        </Card>
      </ScrollBody>
      {editSheet.isOpen && (
        <TaskSheet
          record={task}
          projectId={subject.projectId}
          onClose={editSheet.close}
        />
      )}
    </Screen>
  );
}
