import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function PhotoViewerScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
