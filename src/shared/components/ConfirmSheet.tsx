import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSheetResult, type SheetVisibility } from '../hooks/useSheetResult';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps extends SheetVisibility {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  onConfirm,
  children,
  ...visibility
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const { sheetProps, closeWithResult } = useSheetResult(visibility);

  return (
    <Sheet
      {...sheetProps}
      title={title}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => closeWithResult(onConfirm)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={visibility.onClose}
          />
        </>
      }
    >
      {!!message && <AppText tone="neutral">{message}</AppText>}
      {children}
    </Sheet>
  );
}
