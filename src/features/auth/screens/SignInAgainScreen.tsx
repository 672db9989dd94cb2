import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../shared/components/EmptyState';
import { useSession } from '../../../shared/contexts';
import { useToast } from '../../../shared/hooks/useToast';
import type { ScreenProps } from '../../../shared/types/navigation';
import { CodeConfirmation } from '../components/CodeConfirmation';

/** Renews an expired token. The account stays open throughout. */
export function SignInAgainScreen({ navigation }: ScreenProps<'SignInAgain'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const verifyCode = useSession(state => state.verifyCode);

  function confirmSignIn() {
    showToast(t('auth.again.done'));
    // The user may have closed the screen during the request.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <CodeConfirmation
      title={t('auth.again.title')}
      submitLabel={t('auth.signIn')}
      onSubmit={submission => verifyCode(submission).then(confirmSignIn)}
    >
      <EmptyState
        illustration="van"
        title={t('sync.banner.signInTitle')}
        message={t('sync.banner.signInMessage')}
      />
    </CodeConfirmation>
  );
}
