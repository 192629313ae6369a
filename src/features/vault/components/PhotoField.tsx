import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { Field, type FieldProps } from "@/components/forms/Field";
import { Row } from "@/components/layout/Stack";
import { toggleItem } from "@/domain/collections";

import type { PhotoImport } from "../usePhotoImport";
import { PhotoImportControls } from "./PhotoImportControls";
import { PhotoTile } from "./PhotoTile";

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  photoImport: PhotoImport;
}

export function PhotoField<Values extends FieldValues>({
  control,
  name,
  label,
  photoImport
}: Props<Values>): ReactNode {
  const { field } = useController({ control, name });
  const photoIds: string[] = field.value;
  return (
    <Field label={label}>
      {photoIds.length > 0 && (
        <Row wrap>
          {photoIds.map((id, index) => (
            <PhotoTile
              key={id}
              id={id}
              label={`Remove photo ${index + 1}`}
              cornerIcon="close"
              style={{ width: 80 }}
              onPress={() => field.onChange(toggleItem(photoIds, id))}
            />
          ))}
        </Row>
      )}
      <PhotoImportControls {...photoImport} />
    </Field>
  );
}
