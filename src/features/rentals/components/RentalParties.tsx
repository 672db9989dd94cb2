import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RentalSummary } from '../../../domain/summaries';
import { describeModel } from '../../../i18n/vehicleText';
import { Avatar } from '../../../shared/components/Avatar';
import { CardList } from '../../../shared/components/CardList';
import { ListRow } from '../../../shared/components/ListRow';
import { Touchable } from '../../../shared/components/Touchable';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { RentalStatusPill } from '../../../shared/lists/RentalStatusPill';
import { VehicleRowLayout } from '../../../shared/lists/VehicleRowLayout';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

export function RentalParties({ summary }: { summary: RentalSummary }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useStackNavigation();
  const { rental, status, vehicle, renter, cover } = summary;
  const { vehicleId, renterId } = rental;
  const renterName = renter?.fullName ?? t('domain.renter');

  return (
    <CardList>
      <Touchable
        onPress={() => navigation.navigate('Vehicle', { vehicleId })}
        style={styles.vehicle}
      >
        <VehicleRowLayout
          cover={cover}
          title={vehicle?.name ?? t('domain.vehicle')}
          subtitle={
            vehicle ? describeModel(vehicle, t) : t('rentals.notSynced')
          }
          plate={vehicle?.plate ?? ''}
          pill={<RentalStatusPill status={status} />}
        />
      </Touchable>
      <ListRow
        chevron
        title={renterName}
        subtitle={
          renter ? (renter.phone ?? renter.email) : t('rentals.notSynced')
        }
        leading={<Avatar name={renterName} />}
        onPress={() => navigation.navigate('Renter', { renterId })}
      />
    </CardList>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({ vehicle: { paddingVertical: spacing.md } });
}
