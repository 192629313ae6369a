import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "@/theme/palette";
import { usePalette } from "@/theme/styles";

/** A segment without a `tone` is drawn as the empty track. */
export interface Segment {
  length: number;
  tone?: Tone;
}

interface Props {
  /** The text alternative. */
  label: string;
  segments: Segment[];
}

export function SegmentBar({ label, segments }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={label} style={styles.bar}>
      {segments
        .filter(({ length }) => length > 0)
        .map(({ length, tone }, index) => (
          <View
            key={index}
            style={{ flexGrow: length, backgroundColor: palette[tone ?? "outline"] }}
          />
        ))}
    </View>
  );
}

export function LevelBar({
  label,
  fraction,
  tone = "accent"
}: {
  label: string;
  fraction: number;
  tone?: Tone;
}): ReactNode {
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <SegmentBar
      label={label}
      segments={[{ length: percent, tone }, { length: 100 - percent }]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: 2, height: 7, borderRadius: 4, overflow: "hidden" }
});
