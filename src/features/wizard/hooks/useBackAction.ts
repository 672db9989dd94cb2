import { useEffect, useEffectEvent } from 'react';

import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';

/** Makes Android Back call `onBack`, if given, instead of closing the screen. `pop` bypasses it. */
export function useBackAction(onBack: (() => void) | undefined): void {
  const navigation = useStackNavigation();
  const isEnabled = onBack !== undefined;
  const handleBack = useEffectEvent(() => onBack?.());

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (isEnabled && event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          handleBack();
        }
      }),
    [navigation, isEnabled],
  );
}
