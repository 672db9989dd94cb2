import { useTranslation } from 'react-i18next';

import type { Language } from '../../../domain/entities/fields';
import { useLeaveGuard } from '../../../shared/hooks/useLeaveGuard';
import { HandBackSheet } from '../../../shared/signature/HandBackSheet';

/** Stops the renter from leaving the screen, because the tabs underneath list other renters. */
export function HandBackGuard({
  renterLanguage,
}: {
  renterLanguage: Language;
}) {
  const { t } = useTranslation();
  const { onConfirm, ...visibility } = useLeaveGuard(true).guardSheetProps;

  return (
    <HandBackSheet
      {...visibility}
      stage="signed"
      renterLanguage={renterLanguage}
      ownerActions={[
        {
          icon: 'home-outline',
          label: t('signing.handBack.goHome'),
          onPress: onConfirm,
        },
      ]}
    />
  );
}
