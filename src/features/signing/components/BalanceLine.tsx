import { StyleSheet, View } from 'react-native';

import type { ReportDocument } from '../../../domain/entities/report';
import { describeBalance } from '../../../i18n/settlementText';
import { AppText } from '../../../shared/components/AppText';
import { useTextContext } from '../../../shared/report/useTextContext';

/** Stays beside the sign button, so that nobody signs without seeing the balance. */
export function BalanceLine({ document }: { document: ReportDocument }) {
  const context = useTextContext(document);
  const { label, amount, isDue, isProvisional } = describeBalance(
    document,
    context,
  );

  return (
    <View accessible style={styles.line}>
      <AppText variant="secondaryStrong" style={styles.label}>
        {isProvisional ? context.t('signing.provisional', { label }) : label}
      </AppText>
      <AppText variant="readingSmall" tone={isDue ? 'danger' : 'success'}>
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
