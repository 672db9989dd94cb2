import { ListSkeleton } from '../../../shared/components/ListSkeleton';
import { Screen } from '../../../shared/components/Screen';

export function ReportScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
