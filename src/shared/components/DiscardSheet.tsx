import { useTranslation } from 'react-i18next';

import type { SheetVisibility } from '../hooks/useSheetResult';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps extends SheetVisibility {
  onConfirm: () => void;
}

/** Takes the `guardSheetProps` of `useLeaveGuard`. */
export function DiscardSheet(props: DiscardSheetProps) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      {...props}
      destructive
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
    />
  );
}
