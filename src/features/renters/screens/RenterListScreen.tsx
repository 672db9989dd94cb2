import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function RenterListScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
