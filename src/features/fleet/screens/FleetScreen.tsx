import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function FleetScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
