import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function SyncLogScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
