import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TabBarProps extends BottomTabBarProps {
  /** The icon of each route name. The label is the route's `title` option. */
  icons: Record<string, IconName>;
}

type TabRoute = BottomTabBarProps['state']['routes'][number];

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  icons,
}: TabBarProps) {
  const styles = useThemedStyles(createStyles);
  const isNarrow = useIsNarrowWindow();

  function renderTab(route: TabRoute, index: number) {
    const isSelected = index === state.index;
    const tone = isSelected ? 'primary' : 'neutral';
    const label = descriptors[route.key]?.options.title ?? route.name;
    const icon = icons[route.name];

    function selectTab() {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) {
        navigation.navigate(route.name, route.params);
      }
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        onPress={selectTab}
        style={styles.tab}
      >
        {icon && <Icon name={icon} tone={tone} />}
        <AppText
          variant="caption"
          tone={tone}
          align="center"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.label, isNarrow && styles.narrowLabel]}
        >
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(renderTab)}
    </View>
  );
}

function createStyles({ color, size, spacing }: Theme) {
  return StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: color.outline,
      backgroundColor: color.surface,
    },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      alignItems: 'center',
      gap: 2,
      paddingTop: 10,
      paddingBottom: spacing.xs,
    },
    label: { minWidth: size.touchTarget },
    narrowLabel: { fontSize: 11 },
  });
}
