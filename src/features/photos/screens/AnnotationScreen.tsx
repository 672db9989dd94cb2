import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function AnnotationScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
