import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { Button } from "@/components/controls/Button";
import { toRecordOptions } from "@/components/controls/options";
import { useFeedback } from "@/components/feedback/useFeedback";
import { FieldRow } from "@/components/forms/Field";
import { FormSheet } from "@/components/forms/FormSheet";
import { NumberField } from "@/components/forms/NumberField";
import { PickerField } from "@/components/forms/PickerField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { ListRow } from "@/components/layout/ListRow";
import { QuerySheet } from "@/components/sheets/QuerySheet";
import { describeMixItems, type Mix } from "@/domain/lab/mix";
import type { LogTarget } from "@/domain/logEntry";
import type { Project } from "@/domain/project";
import { mixReadingsSchema } from "@/domain/validation/lab";
import { useListProjectsQuery } from "@/features/grows/queries";
import { QuickLogSheet } from "@/features/journal/components/QuickLogSheet";

import { useSaveMixReadingsMutation, useUndoMixMutation } from "../queries";

interface Props {
  title: string;
  mix: Mix;
  logTarget?: LogTarget;
  onClose: () => void;
}

/** Takes the measured values of `mix`, then opens a Water/Feed entry that links to it. */
export function MixLogFlow({ title, mix, logTarget, onClose }: Props): ReactNode {
  const projectsQuery = useListProjectsQuery();
  const [projectId, setProjectId] = useState<string | null>(null);

  if (projectId) {
    const target = projectId === logTarget?.projectId ? logTarget : { projectId };
    return <QuickLogSheet {...target} type="water" mixId={mix.id} onClose={onClose} />;
  }
  return (
    <QuerySheet title={title} query={projectsQuery} onClose={onClose}>
      {(projects) => (
        <ReadingsSheet
          title={title}
          mix={mix}
          logTarget={logTarget}
          projects={projects.filter(({ archived }) => !archived)}
          onLog={setProjectId}
          onClose={onClose}
        />
      )}
    </QuerySheet>
  );
}

interface ReadingsSheetProps extends Props {
  projects: Project[];
  onLog: (projectId: string) => void;
}

function ReadingsSheet({
  title,
  mix,
  logTarget,
  projects,
  onLog,
  onClose
}: ReadingsSheetProps): ReactNode {
  const { runMutation } = useFeedback();
  const [saveReadings] = useSaveMixReadingsMutation();
  const [undoMix] = useUndoMixMutation();
  const form = useSchemaForm(mixReadingsSchema, {
    measuredPh: mix.measuredPh,
    measuredEc: mix.measuredEc,
    projectId: logTarget?.projectId ?? projects[0]?.id ?? null
  });
  const { control } = form;
  const projectId = useWatch({ control, name: "projectId" });

  return (
    <FormSheet
      title={title}
      form={form}
      saveLabel={projectId ? "Log this feed" : "Done"}
      onSave={(values) => saveReadings({ ...values, id: mix.id })}
      onClose={(isSaved) => (isSaved && projectId ? onLog(projectId) : onClose())}
    >
      <ListRow
        title="Taken from the shelf"
        subtitle={describeMixItems(mix)}
        trailing={
          <Button
            variant="outlined"
            label="Undo"
            onPress={() => runMutation(undoMix(mix.id), onClose)}
          />
        }
      />
      <FieldRow compact>
        <NumberField
          control={control}
          name="measuredPh"
          label="Measured pH"
          quantity="ph"
        />
        <NumberField
          control={control}
          name="measuredEc"
          label="Measured EC"
          quantity="ec"
        />
      </FieldRow>
      {projects.length > 0 && (
        <PickerField
          control={control}
          name="projectId"
          label="Log to"
          noneLabel="Not now"
          options={toRecordOptions(projects)}
        />
      )}
    </FormSheet>
  );
}
