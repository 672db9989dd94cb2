import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';

interface AddPhotoTileProps {
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** The dashed outline of a missing photo. Its parent handles the press. */
export function AddPhotoTile({
  tone = 'primary',
  icon = 'camera-plus',
  style,
}: AddPhotoTileProps) {
  const { color, radius } = useTheme();

  return (
    <View
      style={[
        styles.tile,
        { borderColor: color[tone], borderRadius: radius.photo },
        style,
      ]}
    >
      <Icon name={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 56,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
