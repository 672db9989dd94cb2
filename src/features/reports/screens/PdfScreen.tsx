import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function PdfScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
