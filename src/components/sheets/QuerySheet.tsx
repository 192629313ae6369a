import type { ReactNode } from "react";

import type { QueryState } from "../feedback/queryState";
import { QueryView } from "../feedback/QueryView";
import { Sheet } from "./Sheet";

interface Props<Data> {
  title: string;
  query: QueryState<Data>;
  onClose: () => void;
  children: (data: Data) => ReactNode;
}

/** Defers a sheet until its data has loaded, and shows a failed read in a sheet of its own. */
export function QuerySheet<Data>({
  title,
  query,
  onClose,
  children
}: Props<Data>): ReactNode {
  if (query.data !== undefined && query.data !== null) return children(query.data);
  if (query.data === undefined && !query.isError) return null;
  return (
    <Sheet title={title} onClose={onClose}>
      <QueryView query={query}>{children}</QueryView>
    </Sheet>
  );
}
