import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

type Props<Data> = {
  query: { data?: Data; error?: unknown; isFetching?: boolean; refetch: () => unknown };
  /** Shown when `isEmpty` says so, which by default is for an empty list. */
  empty?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  children: (data: Data) => ReactNode;
};

const isEmptyList = (data: unknown): boolean => Array.isArray(data) && data.length === 0;

/** Data that has loaded stays on screen when a later refresh fails. */
export function QueryState<Data>({
  query,
  empty,
  isEmpty = isEmptyList,
  children,
}: Props<Data>): ReactNode {
  const { data, error, isFetching, refetch } = query;
  if (data !== undefined) return empty && isEmpty(data) ? empty : children(data);
  if (error && !isFetching) return <ErrorState onRetry={refetch} />;
  return <LoadingState />;
}
