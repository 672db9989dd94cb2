import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function HomeScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
