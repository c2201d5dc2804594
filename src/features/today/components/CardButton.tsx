import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { tint } from '../../../shared/constants/tokens';
import { useColors } from '../../../shared/hooks/useColors';

/** Makes the whole of a card a button, while screen readers still read its text by itself. */
export function CardButton({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}): ReactElement {
  const backgroundColor = tint(useColors().text);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        StyleSheet.absoluteFill,
        pressed && { backgroundColor },
      ]}
    />
  );
}
