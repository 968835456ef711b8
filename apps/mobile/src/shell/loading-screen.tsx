import { Header } from '../ui/header';
import { Screen } from '../ui/screen';
import { type QueryState, QueryView } from './query-view';

interface LoadingScreenProps {
  title: string;
  onBack: () => void;
  query: Omit<QueryState<never>, 'data'>;
}

/** Stands in for a screen until what it is about has loaded, and says why if that fails. */
export function LoadingScreen({ title, onBack, query }: LoadingScreenProps) {
  return (
    <Screen header={<Header title={title} onBack={onBack} />}>
      <QueryView query={{ ...query, data: undefined }}>{() => null}</QueryView>
    </Screen>
  );
}
