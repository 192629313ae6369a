import type { ReactNode } from "react";
import { View, type StyleProp, type TextStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { createStylesHook } from "@/theme/styles";
import { MIN_TARGET_SIZE } from "@/theme/tokens";

import { Caption, Text } from "../Text";
import { Row } from "./Stack";

export interface TableRow {
  id: string;
  cells: string[];
  onPress?: () => void;
}

interface Props {
  headings: string[];
  rows: TableRow[];
}

/** The first column is a label; the others are right-aligned figures. */
export function Table({ headings, rows }: Props): ReactNode {
  const styles = useStyles();
  const getCellStyle = (index: number): StyleProp<TextStyle> =>
    index === 0 ? styles.labelCell : styles.figureCell;

  return (
    <View>
      <Row aria-hidden gap={6} style={styles.header}>
        {headings.map((heading, index) => (
          <Caption key={index} style={getCellStyle(index)}>
            {heading}
          </Caption>
        ))}
      </Row>
      {rows.map(({ id, cells, onPress }) => {
        const label = cells
          .map((cell, index) => (index === 0 ? cell : `${headings[index]} ${cell}`))
          .join(", ");
        const content = (
          <Row gap={6} style={styles.row}>
            {cells.map((cell, index) => (
              <Text
                key={index}
                variant={index === 0 ? "label" : "body"}
                style={getCellStyle(index)}
              >
                {cell}
              </Text>
            ))}
          </Row>
        );
        return onPress ? (
          <TouchableRipple key={id} role="button" aria-label={label} onPress={onPress}>
            {content}
          </TouchableRipple>
        ) : (
          <View key={id} accessible role="group" aria-label={label}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: { alignItems: "flex-end", paddingBottom: 6 },
  row: {
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 4,
    borderTopWidth: 1,
    borderColor: palette.outline
  },
  labelCell: { flex: 3 },
  figureCell: { flex: 2, textAlign: "right" }
}));
