import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import {
  OptionSheet,
  type SheetOption,
} from '../../../shared/components/OptionSheet';
import { useSheet } from '../../../shared/hooks/useSheet';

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
  ...optionProps
}: PreferenceRowProps<Value>) {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useSheet();
  const allOptions: SheetOption<Value | 'system'>[] = [
    { value: 'system', label: t('settings.followPhone') },
    ...options,
  ];
  const selection = allOptions.find(({ value }) => value === optionProps.value);

  return (
    <>
      <ListRow
        chevron
        icon={icon}
        title={optionProps.title}
        subtitle={selection?.label}
        onPress={openSheet}
      />
      <OptionSheet {...optionProps} options={allOptions} {...sheetProps} />
    </>
  );
}
