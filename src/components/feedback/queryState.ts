/** The part of an RTK Query result that is rendered. Null `data` is a deleted record. */
export interface QueryState<Data> {
  data?: Data | null;
  isError: boolean;
  refetch: () => unknown;
}

/** Transforms loaded data. An undefined result becomes null, a deleted record. */
export function mapQuery<Data, Result>(
  query: QueryState<Data>,
  transform: (data: Data) => Result | undefined
): QueryState<Result> {
  const { data } = query;
  if (data === undefined) return { ...query, data: undefined };
  return { ...query, data: data === null ? null : (transform(data) ?? null) };
}
