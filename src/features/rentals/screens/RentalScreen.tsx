import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function RentalScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
