import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  listComparedSubjects,
  type ComparedZone,
} from '../../../domain/comparedSubjects';
import { isZoneChanged, type Comparison } from '../../../domain/comparison';
import type { Addendum } from '../../../domain/entities/addendum';
import { findUncitedCorrection } from '../../../domain/odometer';
import { Banner } from '../../../shared/components/Banner';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { StatTile } from '../../../shared/components/StatTile';
import { useScrollProps } from '../../../shared/hooks/useScrollProps';
import { ComparisonStats } from '../../../shared/report/ComparisonStats';
import { DepositCard } from '../../../shared/report/DepositCard';
import { OdometerCorrectionBanner } from '../../../shared/report/OdometerCorrectionBanner';
import { RenterResponse } from '../../../shared/report/RenterResponse';
import { ZONE_LIST_WINDOW_SIZE } from '../../../shared/report/ReportContent';
import type { Theme } from '../../../shared/theme/theme';
import { useTheme, useThemedStyles } from '../../../shared/theme/ThemeProvider';
import { AddendumList } from './AddendumList';
import { ComparedEquipmentCard } from './ComparedEquipmentCard';
import { ComparedReadingsCard } from './ComparedReadingsCard';
import { ComparedZoneCard } from './ComparedZoneCard';
import { LaterCorrectionBanner } from './LaterCorrectionBanner';
import type { ReportPair } from './PhotoPair';

interface ComparisonContentProps extends ReportPair {
  comparison: Comparison;
  /** Those of both reports, oldest first. */
  addenda: Addendum[];
}

export function ComparisonContent({
  comparison,
  addenda,
  ...reports
}: ComparisonContentProps) {
  const { checkin, checkout } = reports;
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const scrollProps = useScrollProps({ gap: useTheme().spacing.md });
  const { zones, changedEquipment, dashboard } = listComparedSubjects(
    comparison,
    checkin,
    checkout,
  );
  const changedZones = zones.filter(isZoneChanged);
  const unchangedZones = zones.filter(zone => !isZoneChanged(zone));
  const damageCount = zones.filter(zone => zone.change === 'newDamage').length;

  function renderZone(zone: ComparedZone) {
    return <ComparedZoneCard key={zone.id} zone={zone} reports={reports} />;
  }

  const changes = (
    <View style={styles.sections}>
      <RenterResponse document={checkout} />
      <ComparisonStats
        comparison={comparison}
        fuelType={checkout.vehicle.fuelType}
      >
        <StatTile
          label={t('reports.comparison.damage')}
          value={String(damageCount)}
          caption={t('reports.comparison.newCaption', { count: damageCount })}
          tone={damageCount > 0 ? 'danger' : 'success'}
        />
      </ComparisonStats>
      <OdometerCorrectionBanner document={checkout} />
      <LaterCorrectionBanner
        addendum={findUncitedCorrection(checkout.checkin, addenda)}
      />
      {changedZones.length === 0 && (
        <Banner
          tone="success"
          message={t('reports.comparison.noZoneChanged')}
        />
      )}
      {changedZones.map(renderZone)}
      {changedEquipment.map(item => (
        <ComparedEquipmentCard
          key={item.id}
          change={item}
          photos={item.photos}
          reports={reports}
        />
      ))}
      <DepositCard document={checkout} />
      <AddendumList addenda={addenda} />
      <ComparedReadingsCard
        comparison={comparison}
        dashboardPhotos={dashboard.photos}
        reports={reports}
      />
      {unchangedZones.length > 0 && (
        <SectionHeader title={t('pdf.unchangedZones')} />
      )}
    </View>
  );

  return (
    <FlatList
      {...scrollProps}
      ListHeaderComponent={changes}
      data={unchangedZones}
      renderItem={({ item }) => renderZone(item)}
      windowSize={ZONE_LIST_WINDOW_SIZE}
    />
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({ sections: { gap: spacing.md } });
}
