import { useTranslation } from 'react-i18next';

import type { Renter } from '../../domain/entities/renter';
import type { RenterSummary } from '../../domain/summaries';
import { Avatar } from '../components/Avatar';
import type { SheetOption } from '../components/OptionSheet';
import {
  OptionSheetLayout,
  type SearchAction,
} from '../components/OptionSheetLayout';
import { useServices } from '../contexts';
import type { SheetVisibility } from '../hooks/useSheetResult';
import { PagedOptionList } from './PagedOptionList';

interface RenterSheetProps extends SheetVisibility {
  /** The selected renter's id. */
  value?: string | null;
  onSelect: (renter: Renter) => void;
  /** A button under the list. */
  action?: SearchAction;
}

export function RenterSheet({ value, ...layoutProps }: RenterSheetProps) {
  const { t } = useTranslation();
  const { renters } = useServices();

  return (
    <OptionSheetLayout
      {...layoutProps}
      title={t('domain.renter')}
      searchPlaceholder={t('renters.search')}
    >
      {(searchTerm, selectRenter) => (
        <PagedOptionList
          queryKey={['renterOptions']}
          searchTerm={searchTerm}
          loadPage={page => renters.listRenters(searchTerm, page)}
          buildOption={buildOption}
          value={value}
          onSelect={({ renter }) => selectRenter(renter)}
        />
      )}
    </OptionSheetLayout>
  );
}

function buildOption({ renter }: RenterSummary): SheetOption<string> {
  return {
    value: renter.id,
    label: renter.fullName,
    description: renter.email || (renter.phone ?? undefined),
    leading: <Avatar name={renter.fullName} />,
  };
}
