import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function VehicleScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
