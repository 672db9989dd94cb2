import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Logo } from '../../../shared/components/Logo';
import { Screen } from '../../../shared/components/Screen';
import { useSession } from '../../../shared/contexts';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';
import type { SignInScreenProps } from '../../../shared/types/navigation';
import { CodeForm } from '../components/CodeForm';

/** In a shorter window, the logo would push the code field under the keyboard. */
const MIN_WINDOW_HEIGHT_FOR_LOGO = 760;

export function SignInCodeScreen({
  navigation,
  route,
}: SignInScreenProps<'SignInCode'>) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { height } = useWindowDimensions();
  const verifyCode = useSession(state => state.verifyCode);

  return (
    <Screen>
      <View style={styles.content}>
        {height >= MIN_WINDOW_HEIGHT_FOR_LOGO && (
          <View style={styles.logo}>
            <Logo />
          </View>
        )}
        <CodeForm
          challenge={route.params}
          submitLabel={t('auth.signIn')}
          onSubmit={verifyCode}
          onChangeEmail={navigation.goBack}
        />
      </View>
    </Screen>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    content: { gap: spacing.xxl, paddingTop: spacing.xl },
    logo: { padding: spacing.sm },
  });
}
