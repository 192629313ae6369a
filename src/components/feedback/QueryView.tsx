import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { usePalette } from "@/theme/styles";

import { Screen } from "../layout/Screen";
import { EmptyState } from "./EmptyState";
import type { QueryState } from "./queryState";

interface Props<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

function Spinner(): ReactNode {
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={usePalette().accent}
      style={{ padding: 32 }}
    />
  );
}

/** Renders `children` with the query's data, or else its loading, error or deleted state. */
export function QueryView<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Couldn't read this"
        message="Your diary has not been changed."
        action={{ label: "Try again", onPress: query.refetch }}
      />
    );
  }
  if (query.data === undefined) return <Spinner />;
  if (query.data === null) {
    return (
      <EmptyState
        icon="delete-empty-outline"
        title="This is gone"
        message="It has been deleted from your diary."
      />
    );
  }
  return children(query.data);
}

/** A `QueryView` for a whole screen: its placeholder states have a title and a back button. */
export function QueryScreen<Data>({
  title,
  query,
  children
}: Props<Data> & { title: string }): ReactNode {
  if (query.data !== undefined && query.data !== null) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
