import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function RentalListScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
