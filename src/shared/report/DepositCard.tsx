import type { ReportDocument } from '../../domain/entities/report';
import {
  describeBalance,
  listSettlementLines,
} from '../../i18n/settlementText';
import { AppText } from '../components/AppText';
import { Divider } from '../components/Divider';
import { Notice } from '../components/Notice';
import { CardHeading } from './CardHeading';
import { useTextContext } from './useTextContext';
import { ValueCard } from './ValueCard';

/** A check-out's deposit, deductions and balance. */
export function DepositCard({ document }: { document: ReportDocument }) {
  const context = useTextContext(document);
  const { t } = context;
  const balance = describeBalance(document, context);

  return (
    <ValueCard
      title={t('domain.deposit')}
      lines={listSettlementLines(document, context)}
    >
      <Divider />
      <CardHeading title={balance.label}>
        <AppText variant="reading" tone={balance.isDue ? 'danger' : 'success'}>
          {balance.amount}
        </AppText>
      </CardHeading>
      {balance.isProvisional && (
        <Notice tone="warning" message={t('pdf.provisionalBalance')} />
      )}
    </ValueCard>
  );
}
