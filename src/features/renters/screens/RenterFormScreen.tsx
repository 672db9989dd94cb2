import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function RenterFormScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
