import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useSheet } from '../../../shared/hooks/useSheet';
import { useToast } from '../../../shared/hooks/useToast';
import { useDraft } from '../hooks/useDraft';
import { useWizard } from '../hooks/useWizard';

export function DeleteDraftButton() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { drafts } = useServices();
  const { reportId, closeWizard } = useWizard();
  const vehicleName = useDraft(({ document }) => document.vehicle.name);
  const { openSheet, sheetProps } = useSheet();

  const { runAction: deleteDraft } = useAction(async () => {
    await drafts.deleteDraft(reportId);
    closeWizard();
    showToast(t('wizard.delete.done'));
  });

  return (
    <>
      <Button
        variant="text"
        tone="danger"
        icon="trash-can-outline"
        label={t('wizard.delete.action')}
        onPress={openSheet}
      />
      <ConfirmSheet
        destructive
        {...sheetProps}
        title={t('wizard.delete.title', { vehicleName })}
        message={t('wizard.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteDraft}
      />
    </>
  );
}
