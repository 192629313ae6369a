import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { describeRange } from "@/domain/numberInput";
import { QUANTITIES, type Quantity, type Unit } from "@/domain/quantities";
import { OUT_OF_RANGE } from "@/domain/validation/fields";
import { useUnits } from "@/state/hooks";
import { FONTS } from "@/theme/tokens";

import { IconButton } from "../controls/IconButton";
import { Input } from "../controls/Input";
import { Caption } from "../Text";
import { Field, type FieldProps } from "./Field";
import { useMeasurementText } from "./useMeasurementText";

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  quantity: Quantity;
  /** Overrides the unit that the settings select for `quantity`. */
  unit?: Unit;
}

/** Edits a metric form value in the user's units. */
export function NumberField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  quantity,
  unit: unitOverride
}: Props<Values>): ReactNode {
  const units = useUnits();
  const unit = unitOverride ?? units.getUnit(quantity);
  const {
    field: { ref, value, onChange },
    fieldState: { error }
  } = useController({ control, name });
  const { text, parseError, changeText } = useMeasurementText({
    value,
    quantity,
    unit,
    onChange
  });
  const [isEditing, setIsEditing] = useState(false);
  const schemaError =
    error?.message === OUT_OF_RANGE ? describeRange(quantity, unit) : error?.message;

  // Text such as "-" is incomplete rather than wrong while it is being typed.
  const errorMessage = error || !isEditing ? (parseError ?? schemaError) : undefined;

  // The decimal keypad has no minus key.
  const signButton = QUANTITIES[quantity].min < 0 && (
    <View style={styles.signButton}>
      <IconButton
        icon="plus-minus-variant"
        label={`Switch ${label.toLowerCase()} between plus and minus`}
        onPress={() => changeText(text.startsWith("-") ? text.slice(1) : `-${text}`)}
      />
    </View>
  );

  return (
    <Field label={label} hint={hint} error={errorMessage}>
      <Input
        ref={ref}
        label={label}
        accessibilityHint={unit.label}
        inputMode={unit.decimals > 0 ? "decimal" : "numeric"}
        selectTextOnFocus
        value={text}
        hasError={errorMessage !== undefined}
        onFocusChange={setIsEditing}
        onChangeText={changeText}
        style={styles.input}
        trailing={
          <>
            <Caption>{unit.label}</Caption>
            {signButton}
          </>
        }
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONTS.semibold, fontSize: 18 },
  signButton: { marginLeft: -6, marginRight: -12 }
});
