import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function SettlementScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
