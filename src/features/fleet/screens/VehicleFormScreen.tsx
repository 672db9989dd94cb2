import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function VehicleFormScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
