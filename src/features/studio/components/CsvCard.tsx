import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { LongTaskControls } from "@/components/feedback/LongTaskControls";
import { useLongTask } from "@/components/feedback/useLongTask";
import { Card } from "@/components/layout/Card";
import { Text } from "@/components/Text";
import { shareJournalCsv } from "@/services/export/shareJournal";
import type { ProgressTracker } from "@/services/progressTracker";
import { useServices, useUnits } from "@/state/hooks";

export function CsvCard({ projectId }: { projectId: string }): ReactNode {
  const services = useServices();
  const units = useUnits();
  const task = useLongTask();

  function shareCsv(tracker: ProgressTracker): Promise<void> {
    return shareJournalCsv(
      services,
      projectId,
      { units, usesDecimalComma: (0.5).toLocaleString().includes(",") },
      tracker
    );
  }

  return (
    <Card title="Journal as a spreadsheet">
      <Text tone="muted">
        Every entry of this grow, with dates, plant names and notes. This file is not
        encrypted.
      </Text>
      <LongTaskControls task={task}>
        <Button
          variant="outlined"
          icon="file-delimited-outline"
          label="Export CSV"
          onPress={() =>
            task.run("The file couldn't be written. Check your free space.", shareCsv)
          }
        />
      </LongTaskControls>
    </Card>
  );
}
