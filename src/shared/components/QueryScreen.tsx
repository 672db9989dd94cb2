import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueryContent, type QueryState } from './QueryContent';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface QueryScreenProps<Data> {
  query: QueryState<Data>;
  /** The title while loading and after a failure. */
  title: string;
  /** Renders the whole loaded screen. */
  children: (data: Data) => ReactNode;
}

export function QueryScreen<Data>({
  query,
  title,
  children,
}: QueryScreenProps<Data>) {
  const navigation = useNavigation();

  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      <QueryContent query={query}>{children}</QueryContent>
    </Screen>
  );
}
