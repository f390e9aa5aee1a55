import type { ReactNode } from "react";

import type { Loadable } from "@/shared/api/loadable";

import { ErrorState } from "./EmptyState";
import { SkeletonCards } from "./Skeleton";

interface QueryStateProps<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows data whenever there is any, stale or not; otherwise the error or a skeleton. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonCards />,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
