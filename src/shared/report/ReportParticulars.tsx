import type { ReportDocument } from '../../domain/entities/report';
import { describeLevel } from '../../i18n/entryText';
import { listAgreedRates } from '../../i18n/settlementText';
import { listReportSigners } from '../../i18n/signatureText';
import { Card } from '../components/Card';
import { DepositCard } from './DepositCard';
import { IdentityCard } from './IdentityCard';
import { PhotoSection } from './PhotoSection';
import { SignerCard } from './SignerCard';
import { TextCard } from './TextCard';
import { useTextContext } from './useTextContext';
import { ValueCard } from './ValueCard';

/** The sections between a report's zones and its legal text. */
export function ReportParticulars({ document }: { document: ReportDocument }) {
  const context = useTextContext(document);
  const { t, utcOffsetMinutes } = context;
  const dashboardPhotos = document.photos.filter(
    photo => photo.kind === 'odometer',
  );
  const levels = document.levelEntries.map(({ kind, value }) => ({
    label: t(`domain.levelKind.${kind}`),
    value: describeLevel(value, context),
  }));

  return (
    <>
      {dashboardPhotos.length > 0 && (
        <Card>
          <PhotoSection
            title={t('pdf.dashboard')}
            plate={document.vehicle.plate}
            photos={dashboardPhotos}
          />
        </Card>
      )}
      <ValueCard title={t('pdf.levels')} lines={levels} />
      <ValueCard
        title={t('pdf.rates.title')}
        lines={listAgreedRates(document.rental, context)}
      />
      {document.type === 'checkout' && <DepositCard document={document} />}
      <TextCard title={t('domain.remarks')} text={document.remarks} />
      <IdentityCard document={document} />
      {listReportSigners(document, context).map(signer => (
        <SignerCard
          key={signer.role}
          signer={signer}
          utcOffsetMinutes={utcOffsetMinutes}
        />
      ))}
    </>
  );
}
