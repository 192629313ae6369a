import { useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SCREEN_PADDING } from "@/theme/tokens";

import { Chip } from "./Chip";
import type { SelectionProps } from "./ChipGroup";

const LEADING_SPACE = 120;

/** A horizontally scrolling single selection that keeps the selected pill in view. */
export function PillBar<Value>({
  label,
  options,
  value,
  onChange
}: SelectionProps<Value>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const selectedOffset = offsets[String(value)];

  useEffect(() => {
    if (selectedOffset === undefined) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - LEADING_SPACE) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      accessibilityLabel={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <View
          key={String(option.value)}
          role="none"
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets((current) => ({ ...current, [String(option.value)]: layout.x }))
          }
        >
          <Chip
            role="tab"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  content: { gap: 8, paddingHorizontal: SCREEN_PADDING }
});
