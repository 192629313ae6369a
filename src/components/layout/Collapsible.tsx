import type { ReactNode } from "react";
import { TouchableRipple } from "react-native-paper";

import { MIN_TARGET_SIZE } from "@/theme/tokens";

import { Icon } from "../Icon";
import { Text } from "../Text";
import { useDisclosure } from "../useDisclosure";
import { Row, Stack } from "./Stack";

interface Props {
  label: string;
  /** Opens the section while true, so that a validation error inside it is visible. */
  hasError?: boolean;
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

export function Collapsible({
  label,
  hasError,
  isInitiallyOpen,
  children
}: Props): ReactNode {
  const { isOpen, open, toggle } = useDisclosure(isInitiallyOpen);
  if (hasError && !isOpen) open();

  return (
    <Stack gap={6}>
      <TouchableRipple
        role="button"
        aria-label={label}
        aria-expanded={isOpen}
        onPress={toggle}
        style={{ marginVertical: -6 }}
      >
        <Row gap={4} style={{ minHeight: MIN_TARGET_SIZE }}>
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} tone="accent" />
          <Text variant="label" tone="accent" style={{ flex: 1 }}>
            {label}
          </Text>
        </Row>
      </TouchableRipple>
      {isOpen && <Stack>{children}</Stack>}
    </Stack>
  );
}
