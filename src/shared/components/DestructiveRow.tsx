import { useTranslation } from 'react-i18next';

import { useAction } from '../hooks/useAction';
import { useSheet } from '../hooks/useSheet';
import { AppText } from './AppText';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface Explanation {
  title: string;
  message: string;
}

interface DestructiveRowProps {
  label: string;
  icon?: IconName;
  confirmation: Explanation & { confirmLabel: string; cancelLabel?: string };
  /** Why the action is not possible. It replaces the confirmation. */
  refusal?: Explanation | false;
  onConfirm: () => Promise<unknown>;
}

/** A `CardList` row that asks before it runs `onConfirm`, or explains why it cannot. */
export function DestructiveRow({
  label,
  icon = 'delete-outline',
  confirmation,
  refusal,
  onConfirm,
}: DestructiveRowProps) {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useSheet();
  const { runAction } = useAction(onConfirm);

  return (
    <>
      <ListRow
        title={label}
        icon={icon}
        tone={refusal ? 'neutral' : 'danger'}
        onPress={openSheet}
      />
      {refusal ? (
        <Sheet
          {...sheetProps}
          title={refusal.title}
          footer={
            <Button
              label={t('common.understood')}
              variant="secondary"
              onPress={sheetProps.onClose}
            />
          }
        >
          <AppText tone="neutral">{refusal.message}</AppText>
        </Sheet>
      ) : (
        <ConfirmSheet
          {...sheetProps}
          {...confirmation}
          destructive
          onConfirm={runAction}
        />
      )}
    </>
  );
}
