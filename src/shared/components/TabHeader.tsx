import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { FittedText } from './FittedText';
import { HeaderLayout } from './HeaderLayout';

interface TabHeaderProps {
  title: string;
  /** A line above `title`, such as today's date. */
  eyebrow?: string;
  trailing?: ReactNode;
  /** Fixed content under the title, such as a `SearchField`. */
  children?: ReactNode;
}

export function TabHeader({ title, eyebrow, ...layoutProps }: TabHeaderProps) {
  return (
    <HeaderLayout
      {...layoutProps}
      heading={
        <View>
          {!!eyebrow && <AppText variant="secondary">{eyebrow}</AppText>}
          <FittedText role="heading" variant="title">
            {title}
          </FittedText>
        </View>
      }
    />
  );
}
