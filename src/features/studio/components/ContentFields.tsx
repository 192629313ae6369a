import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { toOptions } from "@/components/controls/options";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { SwitchField } from "@/components/forms/SwitchField";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { Card } from "@/components/layout/Card";
import { Stack } from "@/components/layout/Stack";
import { CARD_TOGGLES } from "@/domain/export/card";
import { PhotoTile } from "@/features/vault/components/PhotoTile";

import { CARD_SHAPES, CARD_THEMES, type StudioValues } from "../studioForm";

interface Props {
  form: SchemaForm<StudioValues>;
  photoIds: string[];
  selectedPhotoId: string | null;
}

export function ContentFields({
  form: { control, setValue },
  photoIds,
  selectedPhotoId
}: Props): ReactNode {
  return (
    <Card title="What it shows" subtitle="Latitude and daylight hours never appear.">
      <Stack gap={0}>
        {toOptions(CARD_TOGGLES).map(({ value, label }) => (
          <SwitchField
            key={value}
            control={control}
            name={`toggles.${value}`}
            label={label}
          />
        ))}
      </Stack>
      {selectedPhotoId !== null && photoIds.length > 1 && (
        <ScrollView horizontal contentContainerStyle={{ gap: 6 }}>
          {photoIds.map((id, index) => (
            <PhotoTile
              key={id}
              id={id}
              label={`Use photo ${index + 1}`}
              cornerIcon={id === selectedPhotoId ? "check" : undefined}
              style={{ width: 72 }}
              onPress={() => setValue("photoId", id)}
            />
          ))}
        </ScrollView>
      )}
      <ChoiceField
        control={control}
        name="shape"
        label="Shape"
        options={toOptions(CARD_SHAPES)}
      />
      <ChoiceField
        control={control}
        name="theme"
        label="Colours"
        options={toOptions(CARD_THEMES)}
      />
    </Card>
  );
}
