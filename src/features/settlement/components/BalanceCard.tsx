import { View } from 'react-native';

import type { ReportDocument } from '../../../domain/entities/report';
import { computeSettlement } from '../../../domain/settlement';
import { formatMoney } from '../../../i18n/numberFormat';
import { describeBalance } from '../../../i18n/settlementText';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { FittedText } from '../../../shared/components/FittedText';
import { Notice } from '../../../shared/components/Notice';
import { useTextContext } from '../../../shared/report/useTextContext';

export function BalanceCard({ document }: { document: ReportDocument }) {
  const context = useTextContext(document);
  const { t, language } = context;
  const { depositCents, charges, rental } = document;
  const { chargedCents } = computeSettlement(depositCents, charges);
  const balance = describeBalance(document, context);

  return (
    <Card>
      <View accessible>
        <AppText variant="label">{balance.label}</AppText>
        <FittedText
          variant="reading"
          tone={balance.isDue ? 'danger' : 'success'}
        >
          {balance.amount}
        </FittedText>
        <AppText variant="secondary">
          {t('settlement.totals', {
            deposit: formatMoney(depositCents, rental.currency, language),
            charges: formatMoney(chargedCents, rental.currency, language),
          })}
        </AppText>
      </View>
      {balance.isProvisional && (
        <Notice tone="warning" message={t('pdf.provisionalBalance')} />
      )}
    </Card>
  );
}
