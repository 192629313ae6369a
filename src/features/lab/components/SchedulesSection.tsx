import type { ReactNode } from "react";

import { QueryView } from "@/components/feedback/QueryView";
import { useRecordEditor } from "@/components/forms/useRecordEditor";
import { RecordList } from "@/components/layout/RecordList";
import { Row } from "@/components/layout/Stack";
import { MenuCard } from "@/components/sheets/ActionMenu";
import { Caption, Text } from "@/components/Text";
import type { Schedule } from "@/domain/lab/schedule";
import { formatCount, joinParts } from "@/domain/text";

import { useGetFeedPlansQuery } from "../queries";
import { ScheduleSheet } from "./ScheduleSheet";

export function SchedulesSection(): ReactNode {
  const editor = useRecordEditor<Schedule>();
  return (
    <>
      <QueryView query={useGetFeedPlansQuery()}>
        {({ schedules, recipes }) => (
          <RecordList
            items={schedules}
            renderItem={(schedule) => (
              <MenuCard
                title={schedule.name}
                subtitle={formatCount(schedule.steps.length, "step")}
                actions={[
                  {
                    icon: "pencil-outline",
                    label: "Edit",
                    onPress: () => editor.openRecord(schedule)
                  },
                  {
                    icon: "content-copy",
                    label: "Duplicate",
                    onPress: () =>
                      editor.openNew({ ...schedule, name: `${schedule.name} copy` })
                  }
                ]}
              >
                {schedule.steps.map(({ label, weeks, stage, recipeId }, index) => (
                  <Row key={index} wrap spread gap={2}>
                    <Text variant="label">
                      {joinParts(label, recipes.find(({ id }) => id === recipeId)?.name)}
                    </Text>
                    <Caption>
                      {joinParts(stage && `from ${stage}`, formatCount(weeks, "week"))}
                    </Caption>
                  </Row>
                ))}
              </MenuCard>
            )}
            empty={{
              icon: "calendar-week-outline",
              title: "No schedules yet",
              message:
                "Tie weeks or stages to recipes. A grow that follows the schedule shows this week's feed."
            }}
            addAction={{ label: "Add a schedule", onPress: editor.openNew }}
          />
        )}
      </QueryView>
      {editor.sheetProps && <ScheduleSheet {...editor.sheetProps} />}
    </>
  );
}
