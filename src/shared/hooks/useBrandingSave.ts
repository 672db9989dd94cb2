import type { BrandingChanges } from '../../services/brandingService';
import { useServices } from '../contexts';
import { useAction } from './useAction';
import { useDiscardGuard } from './useDiscardGuard';
import { useStackNavigation } from './useStackNavigation';
import { useToast } from './useToast';

/** Saves and closes a form that edits the branding record, and guards it while `isDirty`. */
export function useBrandingSave(isDirty: boolean, confirmation: string) {
  const { branding } = useServices();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { allowLeaving, discardSheetProps } = useDiscardGuard(isDirty);
  const { runAction, isRunning } = useAction(
    async (changes: BrandingChanges) => {
      // Saving an unedited form would overwrite a newer edit from another phone.
      if (isDirty) {
        await branding.updateBranding(changes);
        showToast(confirmation);
      }
      allowLeaving();
      navigation.goBack();
    },
  );

  return { saveChanges: runAction, isSaving: isRunning, discardSheetProps };
}
