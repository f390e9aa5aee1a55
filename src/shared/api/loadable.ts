/** The part of a TanStack Query result that a screen needs. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Wraps data that was derived from several queries, with their first error and a joint refetch. */
export function combineLoadables<Data>(
  data: Data | undefined,
  sources: Loadable<unknown>[],
): Loadable<Data> {
  return {
    data,
    error: sources.find((source) => source.data === undefined && source.error)?.error ?? null,
    refetch: () => Promise.all(sources.map((source) => source.refetch())),
  };
}
