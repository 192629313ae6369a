import type { Device } from "@/device";
import { UserFacingError } from "@/domain/errors";
import type { Services } from "@/services";
import type { Repositories } from "@/storage/repositories";
import { getNextCursor, type Cursor } from "@/storage/repositories/paging";

import type { EndpointError, Tag } from "./api";
import { commitChange } from "./events";

type QueryFunction<Result, Argument> = (
  argument: Argument,
  context: { extra: unknown; dispatch: (action: { type: string }) => unknown }
) => Promise<{ data: Result } | { error: EndpointError }>;

interface ReadDefinition<Result, Argument> {
  keepUnusedDataFor?: number;
  providesTags: readonly Tag[];
  queryFn: QueryFunction<Result, Argument>;
}

interface PagedReadDefinition<Row, Argument> extends ReadDefinition<
  Row[],
  { queryArg: Argument; pageParam: Cursor | null }
> {
  infiniteQueryOptions: {
    initialPageParam: Cursor | null;
    getNextPageParam: (page: Row[]) => Cursor | null;
  };
}

interface WriteDefinition<Result, Argument> {
  invalidatesTags: (result: unknown, error: unknown) => readonly Tag[];
  queryFn: QueryFunction<Result, Argument>;
}

/** Returns the displayable message of a `UserFacingError` or an `EndpointError`. */
export function getUserMessage(error: unknown): string | null {
  if (error instanceof UserFacingError) return error.message;
  return (error as Partial<EndpointError> | undefined)?.userMessage ?? null;
}

/** Catches every error: RTK Query logs thrown ones, and SQL errors contain diary content. */
function createQueryFunction<Result, Argument>(
  operation: (services: Services, argument: Argument) => Promise<Result>
): QueryFunction<Result, Argument> {
  return async (argument, { extra }) => {
    try {
      // RTK Query reports `data: undefined` as a malformed result.
      const data = (await operation(extra as Services, argument)) ?? null;
      return { data: data as Result };
    } catch (error) {
      return { error: { userMessage: getUserMessage(error) } };
    }
  };
}

/** Defines a query that reruns when a write invalidates one of `providesTags`. */
export function defineRead<Result, Argument = void>(
  providesTags: readonly Tag[],
  read: (repositories: Repositories, argument: Argument) => Promise<Result>
): ReadDefinition<Result, NoInfer<Argument>> {
  return {
    providesTags,
    queryFn: createQueryFunction(({ storage }, argument) =>
      storage.read((repositories) => read(repositories, argument))
    )
  };
}

/** Defines an uncached query, for data that a form reads once as its initial values. */
export function defineSnapshot<Result, Argument = void>(
  read: (repositories: Repositories, argument: Argument) => Promise<Result>
): ReadDefinition<Result, NoInfer<Argument>> {
  return { ...defineRead([], read), keepUnusedDataFor: 0 };
}

/** Defines a query of system state, which reruns when the app returns to the foreground. */
export function defineDeviceRead<Result>(
  read: (device: Device) => Promise<Result>
): ReadDefinition<Result, void> {
  return {
    providesTags: ["Device"],
    queryFn: createQueryFunction(({ device }) => read(device))
  };
}

/** Defines an infinite query over a newest-first list with keyset paging. */
export function definePagedRead<Row extends Cursor, Argument>(
  providesTags: readonly Tag[],
  readPage: (
    repositories: Repositories,
    argument: Argument,
    cursor: Cursor | null
  ) => Promise<Row[]>
): PagedReadDefinition<Row, Argument> {
  return {
    providesTags,
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: getNextCursor },
    queryFn: createQueryFunction(({ storage }, { queryArg, pageParam }) =>
      storage.read((repositories) => readPage(repositories, queryArg, pageParam))
    )
  };
}

/** Defines a mutation that calls a service and, if it succeeds, invalidates `tags`. */
export function defineAction<Result, Argument = void>(
  tags: readonly Tag[],
  action: (services: Services, argument: Argument) => Promise<Result>
): WriteDefinition<Result, NoInfer<Argument>> {
  const runAction = createQueryFunction(action);
  return {
    invalidatesTags: (_result, error) => (error ? [] : tags),
    async queryFn(argument, context) {
      const result = await runAction(argument, context);
      if ("data" in result && tags.length > 0) context.dispatch(commitChange());
      return result;
    }
  };
}

/** Defines a mutation that runs `write` in one transaction. */
export function defineWrite<Result, Argument = void>(
  tags: readonly Tag[],
  write: (
    repositories: Repositories,
    argument: Argument,
    device: Device
  ) => Promise<Result>
): WriteDefinition<Result, NoInfer<Argument>> {
  return defineAction(tags, ({ storage, device }, argument: Argument) =>
    storage.write((repositories) => write(repositories, argument, device))
  );
}
