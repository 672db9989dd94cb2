import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function ScanScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
