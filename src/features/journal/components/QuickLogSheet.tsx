import type { ReactNode } from "react";

import { useFeedback } from "@/components/feedback/useFeedback";
import { FormSheet } from "@/components/forms/FormSheet";
import { USER_EDIT, useSchemaForm } from "@/components/forms/useSchemaForm";
import { QuerySheet } from "@/components/sheets/QuerySheet";
import { prefillEntry } from "@/domain/entryPrefill";
import { getEntryTitle } from "@/domain/entryText";
import { createEntryDraft, type EntryType, type LogEntry } from "@/domain/logEntry";
import { isActive } from "@/domain/plant";
import { entrySchema } from "@/domain/validation/journal";
import { usePhotoImport } from "@/features/vault/usePhotoImport";
import { useNewId } from "@/state/hooks";

import {
  useDeleteEntryMutation,
  useGetQuickLogContextQuery,
  useSaveEntryMutation,
  type QuickLogContext
} from "../queries";
import { EntryFields } from "./EntryFields";
import { EntryOptions } from "./EntryOptions";
import { EntryTypeField } from "./EntryTypeField";

export interface LogTarget {
  projectId: string;
  /** Defaults to every active plant of the project. */
  plantId?: string | null;
  type?: EntryType;
}

interface Props extends LogTarget {
  /** An existing entry to edit. */
  entry?: LogEntry;
  onClose: () => void;
}

export function QuickLogSheet(props: Props): ReactNode {
  const query = useGetQuickLogContextQuery({ projectId: props.projectId });
  return (
    <QuerySheet title="Log" query={query} onClose={props.onClose}>
      {(context) => <QuickLogForm {...props} {...context} />}
    </QuerySheet>
  );
}

function QuickLogForm({
  project,
  plants,
  latestEntries,
  plantId,
  type = "climate",
  entry,
  onClose
}: Props & QuickLogContext): ReactNode {
  const newId = useNewId();
  const { showMessage } = useFeedback();
  const [saveEntry] = useSaveEntryMutation();
  const [deleteEntry] = useDeleteEntryMutation();
  const plantIds =
    entry?.plantIds ??
    (plantId ? [plantId] : plants.filter(isActive).map(({ id }) => id));
  const selectablePlants = plants.filter(
    (plant) => isActive(plant) || plantIds.includes(plant.id)
  );
  const draft =
    entry ??
    prefillEntry(
      { ...createEntryDraft(newId, project.id), type, plantIds },
      latestEntries
    );
  const form = useSchemaForm(entrySchema, { ...draft, amountMode: "total" });
  const photoImport = usePhotoImport((ids) =>
    form.setValue("photoIds", [...form.getValues("photoIds"), ...ids], USER_EDIT)
  );

  return (
    <FormSheet
      title={entry ? "Edit entry" : `Log to ${project.name}`}
      form={form}
      isSaveDisabled={photoImport.progress !== null}
      onSave={saveEntry}
      onSaved={
        entry
          ? undefined
          : (_result, saved) =>
              showMessage(`${getEntryTitle(saved)} logged`, () => deleteEntry(saved.id))
      }
      onClose={onClose}
    >
      <EntryTypeField control={form.control} />
      <EntryFields
        form={form}
        project={project}
        plants={selectablePlants}
        prefillSources={entry ? {} : latestEntries}
      />
      <EntryOptions form={form} photoImport={photoImport} plants={selectablePlants} />
    </FormSheet>
  );
}
