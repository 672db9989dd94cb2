import type { ChargeInput } from '../../../services/reports/inspectionService';
import type { ReportDetails } from '../../../services/reports/reportService';
import { CardList } from '../../../shared/components/CardList';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { useTextContext } from '../../../shared/report/useTextContext';
import { CHARGE_ICONS } from '../chargeIcons';
import { listSuggestions } from '../suggestions';

interface SuggestionListProps {
  details: ReportDetails;
  onSelect: (charge: ChargeInput) => void;
}

export function SuggestionList({ details, onSelect }: SuggestionListProps) {
  const context = useTextContext(details.document);
  const suggestions = listSuggestions(details, context);

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={context.t('settlement.suggestion.title')} />
      <CardList>
        {suggestions.map(({ title, detail, charge }, index) => (
          <ListRow
            key={index}
            icon={CHARGE_ICONS[charge.kind]}
            title={title}
            subtitle={detail}
            trailing={<Icon name="plus-circle" tone="primary" />}
            onPress={() => onSelect(charge)}
          />
        ))}
      </CardList>
    </>
  );
}
