import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';

interface SendCodeButtonProps {
  /** Why the previous request failed. It turns the button into a retry. */
  error: string | null;
  busy: boolean;
  onPress: () => void;
}

export function SendCodeButton({ error, ...buttonProps }: SendCodeButtonProps) {
  const { t } = useTranslation();

  return (
    <>
      {!!error && <Notice tone="danger" message={error} />}
      <Button
        {...buttonProps}
        label={error ? t('common.retry') : t('auth.sendCode')}
      />
    </>
  );
}
