import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function CaptureScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
