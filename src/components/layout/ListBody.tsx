import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_GAP, CONTENT_COLUMN } from "@/theme/tokens";

import { BODY_STYLE } from "./ScrollBody";
import { Stack } from "./Stack";

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  "getItemType" | "numColumns" | "onEndReached"
> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  gap?: number;
}

/** The virtualized counterpart of `ScrollBody`. */
export function ListBody<Item extends { id: string }>({
  items,
  renderItem,
  header,
  footer,
  empty,
  gap = CARD_GAP,
  ...listProps
}: Props<Item>): ReactNode {
  return (
    <View style={styles.column}>
      <FlashList
        {...listProps}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <View style={{ paddingBottom: gap }}>{renderItem(item)}</View>
        )}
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
  section: { paddingBottom: CARD_GAP }
});
