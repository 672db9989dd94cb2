import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function SettingsScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
