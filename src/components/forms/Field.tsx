import { Children, type PropsWithChildren, type ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Row, Stack } from "../layout/Stack";
import { Caption, Text } from "../Text";

/** The props of every field that is bound to a form. */
export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function FieldError({ message }: { message?: string }): ReactNode {
  return message ? (
    <Text role="alert" variant="metaStrong" tone="danger">
      {message}
    </Text>
  ) : null;
}

/** A label above a control, with its error or hint below. */
export function Field({ label, hint, error, children }: Props): ReactNode {
  return (
    <Stack gap={6}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </Stack>
  );
}

/** Lays out fields in equal columns that wrap on narrow screens. `compact` suits short numbers. */
export function FieldRow({
  compact,
  children
}: PropsWithChildren<{ compact?: boolean }>): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap alignTop gap={12}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View
              style={[styles.column, { flexBasis: (compact ? 132 : 140) * fontScale }]}
            >
              {child}
            </View>
          )
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1 }
});
