import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function BrandingScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
