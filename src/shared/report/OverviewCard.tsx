import { StyleSheet, View } from 'react-native';

import type { ReportDocument } from '../../domain/entities/report';
import { summariseZones } from '../../domain/summaries';
import { formatTimestamp } from '../../i18n/dateFormat';
import { translateZoneName } from '../../i18n/domainText';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Plate } from '../components/Plate';
import { ZoneMap } from '../components/ZoneMap';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { CardHeading } from './CardHeading';
import { useTextContext } from './useTextContext';
import { ZoneStatusCounts } from './ZoneStatusCounts';

/** Which vehicle, who, when, and the condition of every zone. */
export function OverviewCard({ document }: { document: ReportDocument }) {
  const context = useTextContext(document);
  const styles = useThemedStyles(createStyles);
  const { vehicle, renter, startedAt } = document;
  const zones = summariseZones(document).map(zone => ({
    ...zone,
    name: translateZoneName(zone.name, context.language),
  }));

  return (
    <Card style={styles.card}>
      <View>
        <CardHeading title={vehicle.name}>
          <Plate plate={vehicle.plate} />
        </CardHeading>
        <AppText variant="secondary">{renter.fullName}</AppText>
        <AppText variant="secondary">
          {formatTimestamp(startedAt, 'dateTime', context)}
        </AppText>
      </View>
      <ZoneMap zones={zones} />
      <ZoneStatusCounts zones={zones} />
    </Card>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({ card: { gap: spacing.xs } });
}
