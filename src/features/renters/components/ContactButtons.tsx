import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildMailUrl, buildPhoneUrl } from '../../../domain/contactUrls';
import type { Renter } from '../../../domain/entities/renter';
import { Button } from '../../../shared/components/Button';
import { useAdapters } from '../../../shared/contexts';
import { useToast } from '../../../shared/hooks/useToast';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

export function ContactButtons({ renter }: { renter: Renter }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { device } = useAdapters();
  const showToast = useToast();
  const { phone, email } = renter;

  function openUrl(url: string): void {
    device
      .openUrl(url)
      .catch(() => showToast(t('renters.noContactApp'), 'danger'));
  }

  return (
    <View style={styles.row}>
      <Button
        compact
        variant="secondary"
        icon="phone-outline"
        label={t('renters.call')}
        disabled={!phone}
        onPress={() => openUrl(buildPhoneUrl(phone ?? ''))}
        style={styles.button}
      />
      <Button
        compact
        variant="secondary"
        icon="email-outline"
        label={t('renters.field.email')}
        disabled={!email}
        onPress={() => openUrl(buildMailUrl(email))}
        style={styles.button}
      />
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1, minWidth: '45%' },
  });
}
