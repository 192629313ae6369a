import type { ReactElement, ReactNode } from "react";
import { FlatList, Keyboard, StyleSheet, View } from "react-native";

import { CARD_GAP, CONTENT_COLUMN } from "@/theme/tokens";

import { Text } from "../Text";
import { BODY_STYLE } from "./ScrollBody";
import { Stack } from "./Stack";

/** About one screen of cards. */
const ROWS_PER_BATCH = 5;

interface Props<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Consecutive items with the same heading form a section. */
  getHeading?: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  gap?: number;
  columnCount?: number;
  onEndReached?: () => void;
}

/** The virtualized counterpart of `ScrollBody`. */
export function ListBody<Item extends { id: string }>({
  items,
  renderItem,
  getHeading,
  header,
  footer,
  empty,
  gap = CARD_GAP,
  columnCount = 1,
  onEndReached
}: Props<Item>): ReactNode {
  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const heading = getHeading?.(item);
    const previousItem = items[index - 1];
    const startsSection = heading !== (previousItem && getHeading?.(previousItem));
    return (
      <View style={{ width: `${100 / columnCount}%`, paddingBottom: gap }}>
        {startsSection && (
          <Text role="heading" variant="section" style={styles.heading}>
            {heading}
          </Text>
        )}
        {renderItem(item)}
      </View>
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderRow}
      numColumns={columnCount}
      ListHeaderComponent={header ? <Stack style={styles.section}>{header}</Stack> : null}
      ListEmptyComponent={empty && <View style={styles.section}>{empty}</View>}
      ListFooterComponent={footer ? <Stack>{footer}</Stack> : null}
      contentContainerStyle={[CONTENT_COLUMN, BODY_STYLE]}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      initialNumToRender={ROWS_PER_BATCH}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      updateCellsBatchingPeriod={16}
      windowSize={4}
      onEndReached={onEndReached && (() => onEndReached())}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 4, paddingBottom: 8 },
  section: { paddingBottom: CARD_GAP }
});
