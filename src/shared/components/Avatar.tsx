import { StyleSheet, View } from 'react-native';

import { getTint } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 44 }: AvatarProps) {
  const { color } = useTheme();
  const backgroundColor = getTint(color.primary);

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <AppText
        variant="bodyStrong"
        tone="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

/** Returns the first code point of the first and of the last word of `name`. */
function getInitials(name: string): string {
  const [firstInitial, ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return [firstInitial, otherInitials.pop()].join('').toUpperCase();
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
