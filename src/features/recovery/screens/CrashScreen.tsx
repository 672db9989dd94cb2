import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function CrashScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
