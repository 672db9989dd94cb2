import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function HistoryScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
