import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SECOND_MS } from '../../../domain/time';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { useCurrentTimeMs } from '../../../shared/hooks/useCurrentTimeMs';

const RESEND_DELAY_MS = 30 * SECOND_MS;

/** Counts down from its mount, then offers a new code. */
export function ResendButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const timeMs = useCurrentTimeMs(SECOND_MS);
  const [deadlineMs] = useState(timeMs + RESEND_DELAY_MS);
  const remainingSeconds = Math.ceil((deadlineMs - timeMs) / SECOND_MS);

  return remainingSeconds > 0 ? (
    <AppText variant="secondary">
      {t('auth.code.resendIn', {
        seconds: String(remainingSeconds).padStart(2, '0'),
      })}
    </AppText>
  ) : (
    <Button variant="text" label={t('auth.code.resend')} onPress={onPress} />
  );
}
