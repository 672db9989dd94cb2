import { StyleSheet, View } from 'react-native';

import type { ReportDocument } from '../../domain/entities/report';
import { joinParts } from '../../domain/text';
import { formatUtcOffset } from '../../i18n/dateFormat';
import {
  describeLocation,
  describePeriod,
  listRenterDetails,
  listVehicleDetails,
} from '../../i18n/identityText';
import { AppText } from '../components/AppText';
import { CardList } from '../components/CardList';
import { SectionHeader } from '../components/SectionHeader';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { useTextContext } from './useTextContext';

/** The rental, vehicle and parties as the report records them. */
export function IdentityCard({ document }: { document: ReportDocument }) {
  const context = useTextContext(document);
  const styles = useThemedStyles(createStyles);
  const { t, utcOffsetMinutes } = context;
  const { vehicle, renter, rental, branding } = document;

  function renderSection(
    label: string,
    title: string,
    details: (string | null)[],
  ) {
    const detailText = joinParts(details, '\n');
    return (
      <View style={styles.section}>
        <SectionHeader title={label} />
        <AppText variant="bodyStrong">{title}</AppText>
        {detailText !== '' && (
          <AppText selectable variant="secondary">
            {detailText}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <CardList>
      {renderSection(t('domain.rental'), describePeriod(rental, context), [
        t('pdf.utcOffset', { offset: formatUtcOffset(utcOffsetMinutes) }),
        describeLocation(document, context),
      ])}
      {renderSection(
        t('domain.vehicle'),
        joinParts([vehicle.name, vehicle.plate]),
        listVehicleDetails(vehicle, context),
      )}
      {renderSection(
        t('domain.renter'),
        renter.fullName,
        listRenterDetails(renter, context),
      )}
      {branding.companyName !== '' &&
        renderSection(t('domain.owner'), branding.companyName, [
          branding.contactText,
        ])}
    </CardList>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    section: { gap: 2, paddingVertical: spacing.md },
  });
}
