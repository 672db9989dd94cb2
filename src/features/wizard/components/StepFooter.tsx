import { useTranslation } from 'react-i18next';

import { Button, type ButtonAction } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { useBackAction } from '../hooks/useBackAction';

interface StepFooterProps {
  onBack: () => void;
  action: ButtonAction & { busy?: boolean };
}

export function StepFooter({ onBack, action }: StepFooterProps) {
  const { t } = useTranslation();
  useBackAction(onBack);

  return (
    <ButtonRow>
      <Button label={t('common.back')} variant="secondary" onPress={onBack} />
      <Button {...action} />
    </ButtonRow>
  );
}
