import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function SignInScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
