import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function RentalFormScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
