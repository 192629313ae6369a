import { memo, type ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { Input } from "@/components/controls/Input";
import { FieldError } from "@/components/forms/Field";
import { useMeasurementText } from "@/components/forms/useMeasurementText";
import { Row, Stack } from "@/components/layout/Stack";
import { Caption, Text } from "@/components/Text";
import type { MixerValues } from "@/domain/lab/mixer";
import { QUANTITIES_BY_FORM, type Nutrient } from "@/domain/lab/nutrient";
import { isNumber } from "@/domain/numberInput";
import { isLongName } from "@/domain/text";
import { formatDecimal, toDisplayValue } from "@/domain/units";
import { useUnits } from "@/state/hooks";
import { FONTS } from "@/theme/tokens";

/** In the display unit. */
const DOSE_STEP = 0.1;

interface Props {
  control: Control<Pick<MixerValues, "items">, unknown, unknown>;
  index: number;
  nutrient: Nutrient;
  detail: string;
  onRemove: (index: number) => void;
}

export const DoseRow = memo(function DoseRow({
  control,
  index,
  nutrient: { name, form },
  detail,
  onRemove
}: Props): ReactNode {
  const quantity = QUANTITIES_BY_FORM[form].dose;
  const unit = useUnits().getUnit(quantity);
  const {
    field: { ref, value, onChange },
    fieldState: { error }
  } = useController({ control, name: `items.${index}.mlPerL` });
  const { text, parseError, changeText } = useMeasurementText({
    value,
    quantity,
    unit,
    onChange
  });
  const displayedDose = isNumber(value) ? toDisplayValue(value, unit) : 0;

  function stepDose(step: number): void {
    changeText(formatDecimal(Math.max(0, displayedDose + step), unit.decimals));
  }

  return (
    <Stack gap={2}>
      <Row wrap>
        <Stack gap={0} style={[styles.label, isLongName(name) && styles.wideLabel]}>
          <Text variant="label">
            {name} <Caption>{unit.label}</Caption>
          </Text>
          <Caption>{detail}</Caption>
        </Stack>
        <Input
          ref={ref}
          label={`${name} dose`}
          accessibilityHint={unit.label}
          inputMode="decimal"
          selectTextOnFocus
          value={text}
          hasError={error !== undefined || parseError !== undefined}
          onChangeText={changeText}
          frameStyle={styles.stepper}
          style={styles.input}
          leading={
            displayedDose > 0 ? (
              <IconButton
                icon="minus"
                label={`Less ${name}`}
                onPress={() => stepDose(-DOSE_STEP)}
              />
            ) : (
              <IconButton
                icon="trash-can-outline"
                label={`Remove ${name}`}
                onPress={() => onRemove(index)}
              />
            )
          }
          trailing={
            <IconButton
              icon="plus"
              label={`More ${name}`}
              onPress={() => stepDose(DOSE_STEP)}
            />
          }
        />
      </Row>
      <FieldError message={parseError ?? error?.message} />
    </Stack>
  );
});

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 90 },
  wideLabel: { flexBasis: 200 },
  stepper: { width: 144, gap: 0, paddingHorizontal: 0 },
  input: { fontFamily: FONTS.semibold, textAlign: "center" }
});
