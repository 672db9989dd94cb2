import type { ReportDocument } from '../../../../domain/entities/report';
import { joinParts } from '../../../../domain/text';
import { getFuelLabel } from '../../../../i18n/domainText';
import { formatEighths, formatKilometres } from '../../../../i18n/numberFormat';
import { describeBalance } from '../../../../i18n/settlementText';
import { CardList } from '../../../../shared/components/CardList';
import { ListRow } from '../../../../shared/components/ListRow';
import { useStackNavigation } from '../../../../shared/hooks/useStackNavigation';
import { useTextContext } from '../../../../shared/report/useTextContext';
import { useWizard } from '../../hooks/useWizard';

/** The readings and, at check-out, the deposit balance. */
export function SummaryCard({ document }: { document: ReportDocument }) {
  const context = useTextContext(document);
  const { t, language } = context;
  const navigation = useStackNavigation();
  const { reportId, openStep } = useWizard();
  const { type, odometerKm, fuelEighths, vehicle, charges } = document;
  const balance = describeBalance(document, context);

  return (
    <CardList>
      <ListRow
        chevron
        icon="speedometer"
        title={t(`wizard.review.readings.${type}`)}
        subtitle={joinParts([
          odometerKm !== null && formatKilometres(odometerKm, language),
          `${getFuelLabel(vehicle.fuelType, language)} ${formatEighths(fuelEighths)}`,
        ])}
        onPress={() => openStep({ name: 'readings', isFromReview: true })}
      />
      {type === 'checkout' && (
        <ListRow
          chevron
          icon="cash-multiple"
          title={t('wizard.review.settlement')}
          subtitle={joinParts([
            `${balance.label} ${balance.amount}`,
            charges.length > 0 &&
              t('wizard.review.chargeCount', { count: charges.length }),
            balance.isProvisional && t('domain.estimateToFollow'),
          ])}
          onPress={() => navigation.navigate('Settlement', { reportId })}
        />
      )}
    </CardList>
  );
}
