import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_GAP, CONTENT_COLUMN } from "@/theme/tokens";

import { Text } from "../Text";
import { BODY_STYLE } from "./ScrollBody";
import { Stack } from "./Stack";

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  "getItemType" | "numColumns" | "onEndReached"
> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Consecutive items with the same heading form a section. */
  getHeading?: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  gap?: number;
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
  ...listProps
}: Props<Item>): ReactNode {
  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const heading = getHeading?.(item);
    const previousItem = items[index - 1];
    const startsSection = heading !== (previousItem && getHeading?.(previousItem));
    return (
      <View style={{ paddingBottom: gap }}>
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
    <View style={styles.column}>
      <FlashList
        {...listProps}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={renderRow}
        ListHeaderComponent={
          header ? <Stack style={styles.section}>{header}</Stack> : null
        }
        ListEmptyComponent={empty && <View style={styles.section}>{empty}</View>}
        ListFooterComponent={footer ? <Stack>{footer}</Stack> : null}
        contentContainerStyle={BODY_STYLE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // The default anchors the scroll position, which hides a record added at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReachedThreshold={1.5}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, flex: 1 },
  heading: { paddingTop: 4, paddingBottom: 8 },
  section: { paddingBottom: CARD_GAP }
});
