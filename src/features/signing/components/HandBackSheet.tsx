import { useTranslation } from 'react-i18next';

import type { Language } from '../../../domain/entities/fields';
import { getTranslator } from '../../../i18n';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { CardList } from '../../../shared/components/CardList';
import { ListRow } from '../../../shared/components/ListRow';
import { Sheet } from '../../../shared/components/Sheet';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { useSheetDraft } from '../../../shared/hooks/useSheetDraft';
import {
  useSheetResult,
  type SheetVisibility,
} from '../../../shared/hooks/useSheetResult';

interface HandBackSheetProps extends SheetVisibility {
  ownerLanguage: Language;
  onLeave: () => void;
  onSignAgain: () => void;
}

/** Addresses the renter, and keeps the owner's exits disabled until the owner confirms. */
export function HandBackSheet({
  ownerLanguage,
  onLeave,
  onSignAgain,
  ...visibility
}: HandBackSheetProps) {
  const { t } = useTranslation();
  const translateForOwner = getTranslator(ownerLanguage);
  const { sheetProps, closeWithResult } = useSheetResult(visibility);
  const [isOwner, setIsOwner] = useSheetDraft(false, visibility.visible);

  return (
    <Sheet
      {...sheetProps}
      title={t('signing.handBack.title')}
      footer={
        <Button
          label={t('signing.backToSigning')}
          onPress={visibility.onClose}
        />
      }
    >
      <AppText tone="neutral">{t('signing.handBack.message')}</AppText>
      <CardList>
        <SwitchRow
          icon={isOwner ? 'lock-open-variant-outline' : 'lock-outline'}
          title={translateForOwner('signing.handBack.confirmOwner')}
          value={isOwner}
          onChange={setIsOwner}
        />
        <ListRow
          chevron
          icon="clipboard-edit-outline"
          title={translateForOwner('signing.handBack.leave')}
          disabled={!isOwner}
          onPress={() => closeWithResult(onLeave)}
        />
        <ListRow
          chevron
          icon="draw"
          title={translateForOwner('signing.handBack.signAgain')}
          disabled={!isOwner}
          onPress={() => closeWithResult(onSignAgain)}
        />
      </CardList>
    </Sheet>
  );
}
