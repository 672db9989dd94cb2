import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function SigningScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
