import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

export type IconName = keyof typeof glyphMap;

export function Icon({ name }: { name: IconName }) {
  return (
    <span className="icon" aria-hidden>
      {String.fromCodePoint(glyphMap[name])}
    </span>
  );
}
