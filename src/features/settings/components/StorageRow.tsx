import { useTranslation } from 'react-i18next';

import { formatByteCount } from '../../../i18n/numberFormat';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { ListRow } from '../../../shared/components/ListRow';
import { useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { useSheet } from '../../../shared/hooks/useSheet';
import { useToast } from '../../../shared/hooks/useToast';

export function StorageRow() {
  const { t } = useTranslation();
  const language = useLanguage();
  const showToast = useToast();
  const { storage } = useServices();
  const { openSheet, sheetProps } = useSheet();
  const { data: usedByteCount } = useLiveQuery(
    ['usedByteCount'],
    storage.getUsedByteCount,
  );
  const { runAction: freeSpace, isRunning } = useAction(async () => {
    const freedByteCount = await storage.freeSpace();
    if (freedByteCount === 0) {
      showToast(t('settings.storage.nothingToFree'), 'info');
    } else {
      showToast(
        t('settings.storage.freed', {
          size: formatByteCount(freedByteCount, language),
        }),
      );
    }
  });
  const usage =
    usedByteCount === undefined
      ? null
      : t('settings.storage.used', {
          size: formatByteCount(usedByteCount, language),
        });

  return (
    <>
      <ListRow
        chevron
        icon="database-outline"
        title={t('settings.storage.title')}
        subtitle={isRunning ? t('settings.storage.freeing') : usage}
        disabled={isRunning}
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        title={usage ?? t('settings.storage.title')}
        message={t('settings.storage.explanation')}
        confirmLabel={t('settings.storage.free')}
        onConfirm={freeSpace}
      />
    </>
  );
}
