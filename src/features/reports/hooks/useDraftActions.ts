import { useTranslation } from 'react-i18next';

import { useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { useToast } from '../../../shared/hooks/useToast';

export function useDraftActions(reportId: string) {
  const { t } = useTranslation();
  const { drafts } = useServices();
  const navigation = useStackNavigation();
  const showToast = useToast();

  const { runAction: continueDraft } = useAction(async () => {
    navigation.replace('Wizard', {
      reportId: await drafts.continueDraft(reportId),
    });
  });

  const { runAction: deleteDraft } = useAction(async () => {
    await drafts.deleteDraft(reportId);
    navigation.goBack();
    showToast(t('reports.draft.deleted'));
  });

  return { continueDraft, deleteDraft };
}
