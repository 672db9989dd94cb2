import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignedRecord } from '../../../domain/entities/records';
import { joinParts } from '../../../domain/text';
import { findHandoverHint } from '../../../i18n/domainText';
import type { PdfTarget } from '../../../services/pdf/pdfTarget';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { Pill } from '../../../shared/components/Pill';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { useIsCompactLayout } from '../../../shared/hooks/useIsCompactLayout';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { RecordStatusPill } from '../../../shared/report/RecordStatusPill';
import { SendActions } from '../../../shared/report/SendActions';
import { useRecordPdfs } from '../hooks/useRecordPdfs';
import { PdfBuildState } from './PdfBuildState';
import { PdfPreview } from './PdfPreview';
import { ScrollableState } from './ScrollableState';

interface RecordPdfsProps {
  record: SignedRecord;
  initialKind: PdfTarget['kind'];
  /** Shown under the title. */
  banner: ReactNode;
}

export function RecordPdfs({ record, initialKind, banner }: RecordPdfsProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isCompact = useIsCompactLayout();
  const pdfs = useRecordPdfs(record, initialKind);
  const { target, share } = pdfs;
  const { vehicle } = record.signedContent;

  const header = (
    <ScreenHeader
      title={
        'type' in record
          ? t(`domain.reportType.${record.type}`)
          : t('domain.addendum')
      }
      subtitle={joinParts([
        'type' in record && findHandoverHint(record.type, t),
        vehicle.name,
      ])}
      onClose={navigation.goBack}
      trailing={
        record.sentAt === null ? (
          <RecordStatusPill status={record.status} />
        ) : (
          <Pill tone="success" icon="check" label={t('domain.sent')} />
        )
      }
    >
      {banner}
      {pdfs.isCheckout && pdfs.isFinalised && (
        <SegmentedControl<PdfTarget['kind']>
          accessibilityLabel={t('reports.pdf.document')}
          options={[
            { value: 'report', label: t('reports.title') },
            { value: 'differential', label: t('domain.comparison') },
          ]}
          value={target.kind}
          onChange={pdfs.selectKind}
        />
      )}
      {pdfs.hasDifferentialFailed && target.kind === 'report' && (
        <Notice tone="warning" message={t('reports.pdf.comparisonNotReady')} />
      )}
    </ScreenHeader>
  );

  const shareButton = (
    <Button
      variant="secondary"
      icon={isCompact ? undefined : 'share-variant-outline'}
      label={t('common.share')}
      disabled={!pdfs.isTargetBuilt}
      busy={share.isRunning}
      onPress={share.runAction}
    />
  );

  return (
    <Screen
      layout="fixed"
      header={header}
      footer={
        pdfs.isFinalised && (
          <SendActions
            record={record}
            sideButton={shareButton}
            onDone={navigation.goBack}
          />
        )
      }
    >
      {pdfs.isTargetBuilt ? (
        <PdfPreview source={target} />
      ) : (
        <ScrollableState>
          <PdfBuildState build={pdfs.currentBuild} />
        </ScrollableState>
      )}
    </Screen>
  );
}
