import { problem } from '@food-delivery/contract';
import type { ReactNode } from 'react';
import { useWorkplace } from '../data/workplace';
import { LoadingScreen } from './loading-screen';
import type { QueryState } from './query-view';
import { useGoBack } from './use-go-back';

interface OwnerScreenProps<Data> {
  title: string;
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** An owner's form, once its data is here. Staff are told now what the server would say on saving. */
export function OwnerScreen<Data>({ title, query, children }: OwnerScreenProps<Data>) {
  const { isOwner } = useWorkplace();
  const goBack = useGoBack('Kitchen');
  if (isOwner && query.data !== undefined) return children(query.data);
  return (
    <LoadingScreen
      title={title}
      onBack={goBack}
      query={{ ...query, error: isOwner ? query.error : problem('owner-only') }}
    />
  );
}
