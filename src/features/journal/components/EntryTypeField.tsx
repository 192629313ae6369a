import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { TouchableRipple } from "react-native-paper";

import { toOptions } from "@/components/controls/options";
import { FieldError } from "@/components/forms/Field";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { Icon } from "@/components/Icon";
import { Row, Stack } from "@/components/layout/Stack";
import { Text } from "@/components/Text";
import { ENTRY_TYPES, type EntryDraft } from "@/domain/logEntry";
import { createStylesHook } from "@/theme/styles";
import { RADIUS } from "@/theme/tokens";

import { ENTRY_ICONS } from "./entryIcons";

/** Picking a type does not make the form dirty, since it enters nothing that could be lost. */
export function EntryTypeField({
  form: { control, resetField }
}: {
  form: SchemaForm<EntryDraft>;
}): ReactNode {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: "type" });

  return (
    <Stack gap={6}>
      <Row wrap gap={6} role="radiogroup" aria-label="Entry type">
        {toOptions(ENTRY_TYPES).map(({ value, label }) => {
          const isSelected = value === field.value;
          const tone = isSelected ? "onAccent" : "text";
          return (
            <TouchableRipple
              key={value}
              borderless
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => resetField("type", { defaultValue: value })}
              style={[styles.tile, isSelected && styles.selected]}
            >
              <>
                <Icon name={ENTRY_ICONS[value]} tone={tone} size={22} />
                <Text variant="metaStrong" tone={tone}>
                  {label}
                </Text>
              </>
            </TouchableRipple>
          );
        })}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Stack>
  );
}

const useStyles = createStylesHook((palette) => ({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minWidth: 58,
    minHeight: 64,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: palette.outline
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accent }
}));
