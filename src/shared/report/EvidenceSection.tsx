import { StyleSheet } from 'react-native';

import type { SignedRecord } from '../../domain/entities/records';
import { formatFingerprint, formatReference } from '../../domain/fingerprint';
import { formatTimestamp } from '../../i18n/dateFormat';
import { AppText } from '../components/AppText';
import { CardList } from '../components/CardList';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { SectionHeader } from '../components/SectionHeader';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { ExportEvidenceRow } from './ExportEvidenceRow';
import { useTextContext } from './useTextContext';

interface EvidenceSectionProps {
  record: SignedRecord;
  receivedAt: string | null;
}

export function EvidenceSection({ record, receivedAt }: EvidenceSectionProps) {
  const context = useTextContext(record.signedContent);
  const styles = useThemedStyles(createStyles);
  const { t } = context;

  return (
    <>
      <SectionHeader
        title={t('mail.evidence')}
        detail={t('pdf.reference', { reference: formatReference(record.id) })}
      />
      <CardList>
        <ListRow icon="fingerprint" title={t('pdf.evidence.fingerprint')}>
          <AppText selectable variant="plate" style={styles.fingerprint}>
            {formatFingerprint(record.fingerprint)}
          </AppText>
          <AppText variant="secondary">
            {t('reports.evidence.fingerprintHint')}
          </AppText>
        </ListRow>
        {receivedAt === null ? (
          <ListRow
            leading={<Icon name="cloud-upload-outline" tone="warning" />}
            title={t('reports.evidence.notReceived')}
            subtitle={t('reports.evidence.notReceivedHint')}
          />
        ) : (
          <ListRow
            leading={<Icon name="cloud-check-outline" tone="success" />}
            title={t('reports.evidence.received')}
            subtitle={formatTimestamp(receivedAt, 'dateTime', context)}
          />
        )}
        <ExportEvidenceRow rentalId={record.rentalId} />
      </CardList>
    </>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({ fingerprint: { marginVertical: spacing.xs } });
}
