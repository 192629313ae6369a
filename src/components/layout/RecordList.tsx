import type { ReactElement, ReactNode } from "react";

import { Button, type Action } from "../controls/Button";
import { EmptyState, type EmptyStateProps } from "../feedback/EmptyState";
import type { QueryState } from "../feedback/queryState";
import { QueryView } from "../feedback/QueryView";
import { ListBody } from "./ListBody";

interface Props<Item> {
  /** The records, or the query that loads them. */
  items: Item[] | QueryState<Item[]>;
  renderItem: (item: Item) => ReactElement;
  getHeading?: (item: Item) => string;
  empty: Omit<EmptyStateProps, "action">;
  addAction: Action;
  /** Shown above a non-empty list. */
  notice?: ReactNode;
}

/** A list whose `addAction` is in the empty state, or else above the rows. */
export function RecordList<Item extends { id: string }>({
  items,
  empty,
  addAction,
  notice,
  ...listProps
}: Props<Item>): ReactNode {
  function renderList(records: Item[]): ReactNode {
    return (
      <ListBody
        {...listProps}
        items={records}
        header={
          records.length > 0 && (
            <>
              {notice}
              <Button variant="outlined" icon="plus" {...addAction} />
            </>
          )
        }
        empty={<EmptyState {...empty} action={addAction} />}
      />
    );
  }

  return Array.isArray(items) ? (
    renderList(items)
  ) : (
    <QueryView query={items}>{renderList}</QueryView>
  );
}
