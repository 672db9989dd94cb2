import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function RenterScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
