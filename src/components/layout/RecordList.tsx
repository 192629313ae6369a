import type { ReactElement, ReactNode } from "react";

import { Button, type Action } from "../controls/Button";
import { EmptyState, type EmptyStateProps } from "../feedback/EmptyState";
import { QueryView, type QueryState } from "../feedback/QueryView";
import { ListBody } from "./ListBody";

interface Props<Item> {
  query: QueryState<Item[]>;
  renderItem: (item: Item) => ReactElement;
  empty: Omit<EmptyStateProps, "action">;
  addAction: Action;
  getHeading?: (item: Item) => string;
}

/** A list of query results whose `addAction` is in the empty state, or else above the rows. */
export function RecordList<Item extends { id: string }>({
  query,
  empty,
  addAction,
  ...listProps
}: Props<Item>): ReactNode {
  return (
    <QueryView query={query}>
      {(items) => (
        <ListBody
          {...listProps}
          items={items}
          header={
            items.length > 0 && <Button variant="outlined" icon="plus" {...addAction} />
          }
          empty={<EmptyState {...empty} action={addAction} />}
        />
      )}
    </QueryView>
  );
}
