import { useTranslation } from 'react-i18next';

import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { useSession } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useSheet } from '../../../shared/hooks/useSheet';

interface EraseDataButtonProps {
  label: string;
  /** Names what is lost. */
  warning: string;
  disabled?: boolean;
}

/** Erases the account's data on this device, after a confirmation. */
export function EraseDataButton({
  label,
  warning,
  disabled,
}: EraseDataButtonProps) {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useSheet();
  const erasure = useAction(useSession(state => state.eraseLocalData));

  return (
    <>
      <Button
        variant="secondary"
        tone="danger"
        label={label}
        busy={erasure.isRunning}
        disabled={disabled}
        onPress={openSheet}
      />
      <ConfirmSheet
        destructive
        {...sheetProps}
        title={t('recovery.erase.title')}
        confirmLabel={t('recovery.erase.confirm')}
        onConfirm={erasure.runAction}
      >
        <Banner
          tone="danger"
          title={t('recovery.erase.warningTitle')}
          message={warning}
        />
      </ConfirmSheet>
    </>
  );
}
