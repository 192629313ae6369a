import type { ReactNode } from "react";

import { useFeedback } from "@/components/feedback/useFeedback";
import { FormSheet } from "@/components/forms/FormSheet";
import { USER_EDIT, useSchemaForm } from "@/components/forms/useSchemaForm";
import { QuerySheet } from "@/components/sheets/QuerySheet";
import { linkMix, MIX_PREFILL_FIELDS, prefillEntry } from "@/domain/entryPrefill";
import { getEntryTitle } from "@/domain/entryText";
import {
  createEntryDraft,
  type EntryType,
  type LogEntry,
  type LogTarget
} from "@/domain/logEntry";
import { isActive } from "@/domain/plant";
import { entrySchema } from "@/domain/validation/journal";
import { usePhotoImport } from "@/features/vault/usePhotoImport";
import { useNewId, useToday } from "@/state/hooks";

import {
  useDeleteEntryMutation,
  useGetQuickLogContextQuery,
  useSaveEntryMutation,
  type QuickLogContext
} from "../queries";
import { EntryFields } from "./EntryFields";
import { EntryOptions } from "./EntryOptions";
import { EntryTypeField } from "./EntryTypeField";
import { LinkedMix } from "./LinkedMix";

interface Props extends LogTarget {
  type?: EntryType;
  /** Defaults to today's newest mix that no entry references. */
  mixId?: string | null;
  /** An existing entry to edit. */
  entry?: LogEntry;
  onClose: () => void;
}

export function QuickLogSheet(props: Props): ReactNode {
  const { projectId, entry, mixId = entry?.mixId, onClose } = props;
  const query = useGetQuickLogContextQuery({ projectId, mixId, today: useToday() });
  return (
    <QuerySheet title="Log" query={query} onClose={onClose}>
      {(context) => <QuickLogForm {...props} {...context} />}
    </QuerySheet>
  );
}

function QuickLogForm({
  project,
  plants,
  latestEntries,
  mix,
  type = "climate",
  entry,
  onClose,
  ...target
}: Props & QuickLogContext): ReactNode {
  const newId = useNewId();
  const { showMessage } = useFeedback();
  const [saveEntry] = useSaveEntryMutation();
  const [deleteEntry] = useDeleteEntryMutation();

  const plantIds =
    entry?.plantIds ?? target.plantIds ?? plants.filter(isActive).map(({ id }) => id);
  const selectablePlants = plants.filter(
    (plant) => isActive(plant) || plantIds.includes(plant.id)
  );
  const draft =
    entry ??
    prefillEntry(
      { ...createEntryDraft(newId, project.id), type, plantIds },
      latestEntries
    );
  const form = useSchemaForm(entrySchema, {
    ...(mix && !entry ? linkMix(draft, mix) : draft),
    amountMode: "total"
  });
  const { control, getValues, setValue, getFieldState } = form;
  const photoImport = usePhotoImport((ids) =>
    setValue("photoIds", [...getValues("photoIds"), ...ids], USER_EDIT)
  );

  function unlinkMix(): void {
    setValue("mixId", null);
    for (const name of MIX_PREFILL_FIELDS) {
      if (!getFieldState(name).isDirty) setValue(name, draft[name]);
    }
  }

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
      <EntryTypeField form={form} />
      {mix && <LinkedMix control={control} mix={mix} onRemove={unlinkMix} />}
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
