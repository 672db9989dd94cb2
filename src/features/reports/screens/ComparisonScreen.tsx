import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function ComparisonScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
