import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { Chip } from "@/components/controls/Chip";
import { toRecordOptions } from "@/components/controls/options";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { MultiChoiceField } from "@/components/forms/MultiChoiceField";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { Row } from "@/components/layout/Stack";
import { useDisclosure } from "@/components/useDisclosure";
import { formatDateTime } from "@/domain/dateText";
import type { EntryDraft } from "@/domain/logEntry";
import type { Plant } from "@/domain/plant";
import { capitalizeText, formatCount } from "@/domain/text";
import { PhotoField } from "@/features/vault/components/PhotoField";
import type { PhotoImport } from "@/features/vault/usePhotoImport";
import { useToday } from "@/state/hooks";

interface Props {
  form: SchemaForm<EntryDraft>;
  plants: Plant[];
  photoImport: PhotoImport;
}

function describeSelection(plants: Plant[], plantIds: string[]): string {
  if (plantIds.length === 0) return "Whole grow";
  if (plantIds.length === 1)
    return plants.find(({ id }) => id === plantIds[0])?.name ?? "1 plant";
  return `${plantIds.length === plants.length ? "All " : ""}${plantIds.length} plants`;
}

/** Chips that summarize an entry's plants, time and photos, and expand to edit them. */
export function EntryOptions({
  form: { control },
  plants,
  photoImport
}: Props): ReactNode {
  const today = useToday();
  const [plantIds, at, photoIds] = useWatch({
    control,
    name: ["plantIds", "at", "photoIds"]
  });
  const photoEditor = useDisclosure(photoIds.length > 0);
  const plantsEditor = useDisclosure();
  const timeEditor = useDisclosure();

  return (
    <>
      {plantsEditor.isOpen && (
        <MultiChoiceField
          control={control}
          name="plantIds"
          label="Plants"
          hint="With none picked, the entry belongs to the whole grow."
          options={toRecordOptions(plants)}
        />
      )}
      {timeEditor.isOpen && <DateTimeField control={control} name="at" label="When" />}
      {photoEditor.isOpen && (
        <PhotoField
          control={control}
          name="photoIds"
          label="Photos"
          photoImport={photoImport}
        />
      )}
      <Row wrap>
        {plants.length > 0 && (
          <Chip
            icon="sprout"
            label={describeSelection(plants, plantIds)}
            selected={plantsEditor.isOpen}
            onPress={plantsEditor.toggle}
          />
        )}
        <Chip
          icon="clock-outline"
          label={at ? capitalizeText(formatDateTime(at, today)) : "Now"}
          selected={timeEditor.isOpen}
          onPress={timeEditor.toggle}
        />
        <Chip
          icon="camera-outline"
          label={photoIds.length > 0 ? formatCount(photoIds.length, "photo") : "Photo"}
          selected={photoEditor.isOpen}
          onPress={photoEditor.toggle}
        />
      </Row>
    </>
  );
}
