import { listAgreedRates } from '../../../i18n/settlementText';
import type { ChargeInput } from '../../../services/reports/inspectionService';
import type { ReportDetails } from '../../../services/reports/reportService';
import { Banner } from '../../../shared/components/Banner';
import { CardList } from '../../../shared/components/CardList';
import { ListRow } from '../../../shared/components/ListRow';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { useTextContext } from '../../../shared/report/useTextContext';
import { ValueCard } from '../../../shared/report/ValueCard';
import { BalanceCard } from './BalanceCard';
import { ChargeRow } from './ChargeRow';
import { RemovedChargeList } from './RemovedChargeList';
import { SuggestionList } from './SuggestionList';

const EMPTY_CHARGE: ChargeInput = {
  kind: 'damage',
  description: '',
  amountCents: 0,
};

export function SettlementContent({ details }: { details: ReportDetails }) {
  const { document } = details;
  const { reportId, charges, rental } = document;
  const context = useTextContext(document);
  const { t } = context;
  const navigation = useStackNavigation();
  const rates = listAgreedRates(rental, context);

  function openForm(charge: ChargeInput) {
    navigation.navigate('ChargeForm', { reportId, charge });
  }

  return (
    <>
      <BalanceCard document={document} />
      <SectionHeader
        title={t('settlement.charges')}
        detail={charges.length === 0 ? t('settlement.noCharges') : undefined}
      />
      <CardList>
        {charges.map(charge => (
          <ChargeRow
            key={charge.id}
            charge={charge}
            document={document}
            onPress={() => openForm(charge)}
          />
        ))}
        <ListRow
          icon="plus"
          tone="primary"
          title={t('settlement.addCharge')}
          onPress={() => openForm(EMPTY_CHARGE)}
        />
      </CardList>
      <SuggestionList details={details} onSelect={openForm} />
      <RemovedChargeList document={document} />
      <ValueCard title={t('pdf.rates.title')} lines={rates} />
      {rates.length === 0 && (
        <Banner
          title={t('settlement.noRates.title')}
          message={t('settlement.noRates.message')}
          action={{
            label: t('settlement.noRates.action'),
            onPress: () =>
              navigation.navigate('RentalForm', { rentalId: rental.id }),
          }}
        />
      )}
    </>
  );
}
