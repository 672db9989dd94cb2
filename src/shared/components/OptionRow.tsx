import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

export interface OptionContent {
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
}

interface OptionRowProps {
  option: OptionContent;
  selected: boolean;
  onPress: () => void;
}

export function OptionRow({ option, selected, onPress }: OptionRowProps) {
  return (
    <Touchable role="radio" aria-checked={selected} onPress={() => onPress()}>
      <ListRow
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        leading={option.leading}
        tone={selected ? 'primary' : undefined}
        control={selected && <Icon name="check" tone="primary" />}
      />
    </Touchable>
  );
}
