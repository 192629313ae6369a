import { useEffect, useEffectEvent, useState, type ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { LongTaskControls } from "@/components/feedback/LongTaskControls";
import { Notice } from "@/components/feedback/Notice";
import { WRITE_FAILED_MESSAGE } from "@/components/feedback/useFeedback";
import { useLongTask } from "@/components/feedback/useLongTask";
import { Tile, Tiles } from "@/components/layout/Tiles";
import { Sheet } from "@/components/sheets/Sheet";
import { Caption, Text } from "@/components/Text";
import type { PickedDocument } from "@/device/documents";
import { formatTimeSpan } from "@/domain/dateText";
import type { SensorData } from "@/domain/sensors/sensorData";
import { formatCount } from "@/domain/text";
import {
  readSensorFile,
  type SensorAnswers,
  type SensorResult
} from "@/services/sensorFiles";
import { useDevice, useToday, useUnits } from "@/state/hooks";

import { useAddSensorImportMutation } from "../queries";

interface Props {
  projectId: string;
  document: PickedDocument;
  onImported: () => void;
  onClose: () => void;
}

export function SensorImportSheet({
  projectId,
  document,
  onImported,
  onClose
}: Props): ReactNode {
  const { cache } = useDevice();
  const task = useLongTask();
  const [addImport] = useAddSensorImportMutation();
  const [{ answers, result }, setState] = useState<{
    answers: SensorAnswers;
    result?: SensorResult;
  }>({ answers: {} });

  function readFile(newAnswers: SensorAnswers): Promise<void> {
    return task.run("The file couldn't be read.", async (tracker) => {
      const reader = await cache.openReader(document.uri);
      setState({
        answers: newAnswers,
        result: await readSensorFile(reader, newAnswers, tracker).finally(() =>
          reader.close()
        )
      });
    });
  }

  function saveReadings(data: SensorData): Promise<void> {
    return task.run(WRITE_FAILED_MESSAGE, async (tracker) => {
      await tracker.report("Saving", 1);
      await addImport({ projectId, name: document.name, data }).unwrap();
      onImported();
      onClose();
    });
  }

  const startReading = useEffectEvent(() => void readFile({}));
  useEffect(() => startReading(), []);

  return (
    <Sheet
      title={document.name}
      onClose={onClose}
      footer={
        <LongTaskControls task={task}>
          {result &&
            "question" in result &&
            result.question.options.map(({ label, value }, index) => (
              <Button
                key={index}
                variant="outlined"
                label={label}
                onPress={() => readFile({ ...answers, ...value })}
              />
            ))}
          {result && "data" in result && (
            <Button label="Import" onPress={() => saveReadings(result.data)} />
          )}
        </LongTaskControls>
      }
    >
      {result &&
        ("data" in result ? (
          <SensorPreview {...result.data} />
        ) : (
          <Text variant="cardTitle">{result.question.prompt}</Text>
        ))}
    </Sheet>
  );
}

function SensorPreview({
  total,
  firstAt,
  lastAt,
  skippedRowCount
}: SensorData): ReactNode {
  const units = useUnits();
  return (
    <>
      <Text tone="muted">{formatTimeSpan(firstAt, lastAt, useToday())}</Text>
      <Tiles>
        <Tile label="Readings" value={String(total.count)} />
        <Tile
          label="Mean air"
          value={units.formatValue("temperature", total.tempC.sum / total.count)}
        />
        <Tile
          label="Mean humidity"
          value={units.formatValue("percent", total.humidityPct.sum / total.count)}
        />
      </Tiles>
      {skippedRowCount > 0 ? (
        <Notice
          tone="caution"
          message={`${formatCount(skippedRowCount, "row was", "rows were")} skipped for lack of a valid time, temperature or humidity.`}
        />
      ) : (
        <Caption>No rows were skipped.</Caption>
      )}
    </>
  );
}
