import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import {
  OptionSheet,
  type SheetOption,
} from '../../../shared/components/OptionSheet';

interface PreferenceRowProps<Value> {
  icon: IconName;
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value | 'system';
  onSelect: (value: Value | 'system') => void;
}

/** A setting that either follows the phone or takes one of `options`. */
export function PreferenceRow<Value extends string>({
  icon,
  options,
  ...sheetProps
}: PreferenceRowProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const allOptions: SheetOption<Value | 'system'>[] = [
    { value: 'system', label: t('settings.followPhone') },
    ...options,
  ];
  const selection = allOptions.find(({ value }) => value === sheetProps.value);

  return (
    <>
      <ListRow
        chevron
        icon={icon}
        title={sheetProps.title}
        subtitle={selection?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...sheetProps}
        options={allOptions}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
