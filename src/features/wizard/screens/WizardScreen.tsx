import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function WizardScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
