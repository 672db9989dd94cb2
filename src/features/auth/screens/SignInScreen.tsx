import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Logo } from '../../../shared/components/Logo';
import { Screen } from '../../../shared/components/Screen';
import { useSession } from '../../../shared/contexts';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';
import type { SignInScreenProps } from '../../../shared/types/navigation';
import { ComparisonArtwork } from '../components/ComparisonArtwork';
import { EmailForm } from '../components/EmailForm';
import { FactList } from '../components/FactList';

export function SignInScreen({ navigation }: SignInScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const notice = useSession(({ session }) =>
    session.status === 'signedOut' ? session.notice : null,
  );

  return (
    <Screen
      footer={
        <EmailForm
          onCodeSent={challenge => navigation.navigate('SignInCode', challenge)}
        />
      }
    >
      <View style={styles.content}>
        <Logo />
        {notice && (
          <Banner
            title={t(`auth.notice.${notice}.title`)}
            message={t(`auth.notice.${notice}.message`)}
          />
        )}
        <AppText role="heading" variant="title">
          {t('auth.headline')}
        </AppText>
        <ComparisonArtwork />
        {!notice && (
          <FactList
            tone="primary"
            facts={[
              { icon: 'camera-outline', text: t('auth.benefit.photos') },
              { icon: 'draw', text: t('auth.benefit.signatures') },
              { icon: 'signal-off', text: t('auth.benefit.offline') },
            ]}
          />
        )}
      </View>
    </Screen>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    content: {
      flexGrow: 1,
      justifyContent: 'space-evenly',
      gap: spacing.md,
      paddingTop: spacing.sm,
    },
  });
}
