import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../domain/text';
import { CardList } from '../../../shared/components/CardList';
import { DestructiveRow } from '../../../shared/components/DestructiveRow';
import { ListRow } from '../../../shared/components/ListRow';
import { useServices } from '../../../shared/contexts';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { useToast } from '../../../shared/hooks/useToast';
import type { VehicleDetails } from '../hooks/useVehicleDetails';

export function VehicleActions({ details }: { details: VehicleDetails }) {
  const { t } = useTranslation();
  const { fleet } = useServices();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { vehicle, isArchived, rentalCount, rentedUntil, nextPickUpAt } =
    details;
  const removal = rentalCount > 0 ? 'archive' : 'delete';

  async function removeVehicle(): Promise<void> {
    const outcome = await fleet.removeVehicle(vehicle.id);
    showToast(t(`fleet.removal.${outcome}`));
    navigation.goBack();
  }

  return (
    <CardList>
      <ListRow
        chevron
        icon="content-copy"
        title={t('fleet.form.title.duplicate')}
        subtitle={t('fleet.duplicateHint')}
        onPress={() =>
          navigation.navigate('VehicleForm', { sourceVehicleId: vehicle.id })
        }
      />
      {!(isArchived && removal === 'archive') && (
        <DestructiveRow
          label={t(`fleet.removal.${removal}.action`)}
          icon={`${removal}-outline`}
          confirmation={{
            title: t(`fleet.removal.${removal}.title`, { name: vehicle.name }),
            message: joinParts(
              [
                t(`fleet.removal.${removal}.message`),
                (rentedUntil ?? nextPickUpAt) && t('fleet.removal.openRentals'),
              ],
              ' ',
            ),
            confirmLabel: t(`fleet.removal.${removal}.confirm`),
          }}
          onConfirm={removeVehicle}
        />
      )}
    </CardList>
  );
}
