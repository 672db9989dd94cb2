import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { ReportDocument } from '../../domain/entities/report';
import { getZoneStatus, sortBySeverity } from '../../domain/zoneStatus';
import { SectionHeader } from '../components/SectionHeader';
import { useScrollProps } from '../hooks/useScrollProps';
import type { Theme } from '../theme/theme';
import { useTheme, useThemedStyles } from '../theme/ThemeProvider';
import { OdometerCorrectionBanner } from './OdometerCorrectionBanner';
import { OverviewCard } from './OverviewCard';
import { ReadingStats } from './ReadingStats';
import { RenterResponse } from './RenterResponse';
import { ReportParticulars } from './ReportParticulars';
import { TextCard } from './TextCard';
import { ZoneCard } from './ZoneCard';

/** In screen heights. Zones outside it release their photos. */
export const ZONE_LIST_WINDOW_SIZE = 7;

interface ReportContentProps {
  document: ReportDocument;
  /** Shown first. */
  banners?: ReactNode;
  /** Shown between the readings and the zones. */
  actions?: ReactNode;
  /** Shown after the signatures. */
  evidence?: ReactNode;
}

/**
 * The whole report as a list that fills a `fixed` screen. The renter reads it,
 * so it links to no other record.
 */
export function ReportContent({
  document,
  banners,
  actions,
  evidence,
}: ReportContentProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const scrollProps = useScrollProps({ gap: useTheme().spacing.md });
  const { zoneEntries, photos, legalNoticesText, branding } = document;
  const zones = sortBySeverity(
    zoneEntries.map(entry => ({ entry, status: getZoneStatus(entry, photos) })),
  );

  return (
    <FlatList
      {...scrollProps}
      data={zones}
      keyExtractor={({ entry }) => entry.id}
      renderItem={({ item }) => (
        <ZoneCard entry={item.entry} document={document} />
      )}
      windowSize={ZONE_LIST_WINDOW_SIZE}
      ListHeaderComponent={
        <View style={styles.sections}>
          {banners}
          <RenterResponse document={document} />
          <OverviewCard document={document} />
          <ReadingStats document={document} />
          <OdometerCorrectionBanner document={document} />
          {actions}
          <SectionHeader
            title={t('pdf.zones')}
            detail={t('domain.photoCount', { count: photos.length })}
          />
        </View>
      }
      ListFooterComponent={
        <View style={styles.sections}>
          <ReportParticulars document={document} />
          {evidence}
          <TextCard
            variant="secondary"
            title={t('domain.legalNotices')}
            text={legalNoticesText}
          />
          <TextCard
            variant="secondary"
            title={t('domain.terms')}
            text={branding.termsText}
          />
        </View>
      }
    />
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({ sections: { gap: spacing.md } });
}
