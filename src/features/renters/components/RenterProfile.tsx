import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RenterSummary } from '../../../domain/summaries';
import { formatCalendarDate } from '../../../i18n/dateFormat';
import { AppText } from '../../../shared/components/AppText';
import { Avatar } from '../../../shared/components/Avatar';
import { Banner } from '../../../shared/components/Banner';
import { FieldValueList } from '../../../shared/components/FieldValueList';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useToday } from '../../../shared/hooks/useToday';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';
import { ContactButtons } from './ContactButtons';

const AVATAR_SIZE = 72;

export function RenterProfile({ summary }: { summary: RenterSummary }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useThemedStyles(createStyles);
  const today = useToday();
  const { renter, rentalCount } = summary;
  const { licenceExpiry } = renter;
  const expiryText =
    licenceExpiry && formatCalendarDate(licenceExpiry, 'date', language);
  const isLicenceExpired = licenceExpiry !== null && licenceExpiry < today;

  return (
    <View style={styles.profile}>
      <View style={styles.identity}>
        <Avatar name={renter.fullName} size={AVATAR_SIZE} />
        <AppText
          role="heading"
          variant="heading"
          align="center"
          style={styles.fullName}
        >
          {renter.fullName}
        </AppText>
      </View>
      <ContactButtons renter={renter} />
      {isLicenceExpired && (
        <Banner
          tone="warning"
          message={t('renters.licenceExpired', { date: expiryText })}
        />
      )}
      <FieldValueList
        rows={[
          { label: t('renters.field.email'), value: renter.email },
          { label: t('renters.field.phone'), value: renter.phone },
          { label: t('renters.field.licenceNo'), value: renter.licenceNo },
          { label: t('renters.field.licenceExpiry'), value: expiryText },
          { label: t('renters.field.address'), value: renter.address },
        ]}
      />
      <SectionHeader
        title={
          rentalCount > 0
            ? t('rentals.count', { count: rentalCount })
            : t('domain.tab.rentals')
        }
      />
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    profile: { gap: spacing.md, paddingBottom: spacing.md },
    identity: {
      alignItems: 'center',
      gap: spacing.sm,
      paddingBottom: spacing.xs,
    },
    fullName: { alignSelf: 'stretch' },
  });
}
