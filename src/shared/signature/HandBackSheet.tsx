import { I18nextProvider, useTranslation } from 'react-i18next';

import type { Language } from '../../domain/entities/fields';
import { getI18n, getTranslator } from '../../i18n';
import { AppText } from '../components/AppText';
import { Button, type ButtonAction } from '../components/Button';
import { CardList } from '../components/CardList';
import { ListRow } from '../components/ListRow';
import { Sheet } from '../components/Sheet';
import { SwitchRow } from '../components/SwitchRow';
import { useSheetDraft } from '../hooks/useSheetDraft';
import { useSheetResult, type SheetVisibility } from '../hooks/useSheetResult';

interface HandBackSheetProps extends SheetVisibility {
  stage: 'unsigned' | 'signed';
  renterLanguage: Language;
  ownerActions: ButtonAction[];
}

/** Addresses the renter, and keeps `ownerActions` disabled until the owner confirms. */
export function HandBackSheet({
  stage,
  renterLanguage,
  ownerActions,
  ...visibility
}: HandBackSheetProps) {
  const { t } = useTranslation();
  const translateForRenter = getTranslator(renterLanguage);
  const { sheetProps, closeWithResult } = useSheetResult(visibility);
  const [isOwner, setIsOwner] = useSheetDraft(false, visibility.visible);

  return (
    <I18nextProvider i18n={getI18n(renterLanguage)}>
      <Sheet
        {...sheetProps}
        title={translateForRenter('signing.handBack.title')}
        footer={
          <Button
            label={translateForRenter(`signing.handBack.${stage}.back`)}
            onPress={visibility.onClose}
          />
        }
      >
        <AppText tone="neutral">
          {translateForRenter(`signing.handBack.${stage}.message`)}
        </AppText>
        <CardList>
          <SwitchRow
            icon={isOwner ? 'lock-open-variant-outline' : 'lock-outline'}
            title={t('signing.handBack.confirmOwner')}
            value={isOwner}
            onChange={setIsOwner}
          />
          {ownerActions.map(({ label, icon, onPress }) => (
            <ListRow
              key={label}
              chevron
              icon={icon}
              title={label}
              disabled={!isOwner}
              onPress={() => closeWithResult(onPress)}
            />
          ))}
        </CardList>
      </Sheet>
    </I18nextProvider>
  );
}
