import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactNode } from "react";

import { toOptions, toRecordOptions } from "@/components/controls/options";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { DateField } from "@/components/forms/DateField";
import { FieldRow } from "@/components/forms/Field";
import { PickerField } from "@/components/forms/PickerField";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { Card } from "@/components/layout/Card";
import { formatDateTime } from "@/domain/dateText";
import { getEntryTitle } from "@/domain/entryText";
import { CARD_PERIODS } from "@/domain/export/ranges";
import type { Project } from "@/domain/project";
import { joinParts } from "@/domain/text";
import { useListEntriesInfiniteQuery } from "@/features/journal/queries";
import { useListPlantRecordsQuery } from "@/features/plants/queries";
import { useToday } from "@/state/hooks";

import type { StudioValues } from "../studioForm";

interface Props {
  form: SchemaForm<StudioValues>;
  values: StudioValues;
  projects: Project[];
}

export function SourceFields({
  form: { control, setValue },
  values: { projectId, plantId, period },
  projects
}: Props): ReactNode {
  const today = useToday();
  const { data: plants } = useListPlantRecordsQuery(projectId);
  const { data: entryPages } = useListEntriesInfiniteQuery(
    period === "entry" ? { projectId, plantId } : skipToken
  );
  const entryOptions = entryPages?.pages.flat().map((entry) => ({
    value: entry.id,
    label: joinParts(getEntryTitle(entry), formatDateTime(entry.at, today))
  }));

  function resetSelection(): void {
    setValue("plantId", null);
    setValue("entryId", null);
  }

  return (
    <Card title="What it covers">
      <FieldRow>
        <PickerField
          control={control}
          name="projectId"
          label="Grow"
          options={toRecordOptions(projects)}
          onSelect={resetSelection}
        />
        <PickerField
          control={control}
          name="plantId"
          label="Plant"
          noneLabel="All plants"
          options={toRecordOptions(plants)}
        />
      </FieldRow>
      <ChoiceField
        control={control}
        name="period"
        label="Period"
        options={toOptions(CARD_PERIODS)}
      />
      {period === "entry" && (
        <PickerField
          control={control}
          name="entryId"
          label="Entry"
          hint="For an older one, open it from the timeline."
          options={entryOptions ?? []}
        />
      )}
      {period === "custom" && (
        <FieldRow>
          <DateField control={control} name="from" label="From" />
          <DateField control={control} name="to" label="To" />
        </FieldRow>
      )}
    </Card>
  );
}
