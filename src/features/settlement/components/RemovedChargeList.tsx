import { listRestorableCharges } from '../../../domain/chargeSuggestions';
import type { ReportDocument } from '../../../domain/entities/report';
import { describeChargeDetail } from '../../../i18n/domainText';
import { CardList } from '../../../shared/components/CardList';
import { IconButton } from '../../../shared/components/IconButton';
import { ListRow } from '../../../shared/components/ListRow';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useTextContext } from '../../../shared/report/useTextContext';
import { CHARGE_ICONS } from '../chargeIcons';

/** The proposed lines that the owner removed, each with a way back. */
export function RemovedChargeList({ document }: { document: ReportDocument }) {
  const { t, language } = useTextContext(document);
  const { inspection } = useServices();
  const { runAction: restoreCharge } = useAction(
    inspection.restoreProposedCharge,
  );
  const { reportId, rental } = document;
  const lines = listRestorableCharges(document).filter(line => line.isRemoved);

  if (lines.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('settlement.notCharged')} />
      <CardList>
        {lines.map(({ kind, proposal }) => (
          <ListRow
            key={kind}
            icon={CHARGE_ICONS[kind]}
            title={t(`domain.chargeKind.${kind}`)}
            subtitle={describeChargeDetail(proposal, rental.currency, language)}
            control={
              <IconButton
                icon="restore"
                tone="primary"
                accessibilityLabel={t('settlement.restore', {
                  name: t(`domain.chargeKind.${kind}`),
                })}
                onPress={() => restoreCharge(reportId, kind)}
              />
            }
          />
        ))}
      </CardList>
    </>
  );
}
