import type { ReportDocument } from '../../../domain/entities/report';
import type { Charge } from '../../../domain/entities/reportEntries';
import { describeChargeDetail } from '../../../i18n/domainText';
import { formatDeduction } from '../../../i18n/settlementText';
import { AppText } from '../../../shared/components/AppText';
import { ListRow } from '../../../shared/components/ListRow';
import { useTextContext } from '../../../shared/report/useTextContext';
import { CHARGE_ICONS } from '../chargeIcons';

interface ChargeRowProps {
  charge: Charge;
  document: ReportDocument;
  onPress: () => void;
}

export function ChargeRow({ charge, document, onPress }: ChargeRowProps) {
  const context = useTextContext(document);
  const { currency } = document.rental;
  const deduction = formatDeduction(charge, currency, context);
  const isEstimate = charge.amountCents === null;

  return (
    <ListRow
      icon={CHARGE_ICONS[charge.kind]}
      title={context.t(`domain.chargeKind.${charge.kind}`)}
      subtitle={describeChargeDetail(charge, currency, context.language)}
      trailing={
        !isEstimate && <AppText variant="bodyStrong">{deduction}</AppText>
      }
      chevron
      onPress={onPress}
    >
      {isEstimate && (
        <AppText variant="secondaryStrong" tone="warning">
          {deduction}
        </AppText>
      )}
    </ListRow>
  );
}
