import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/tokens';
import { useColors } from '../hooks/useColors';
import { AppText } from './AppText';
import { useCardSurface } from './Card';
import { IconDisc, type IconName } from './Icon';
import { Tappable } from './Tappable';

const TONES = {
  info: { border: 'hairline', icon: 'accentText' },
  good: { border: 'fine', icon: 'fine' },
  warning: { border: 'near', icon: 'near' },
  danger: { border: 'over', icon: 'overText' },
} as const;

export interface Notice {
  icon: IconName;
  message: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress(): void };
}

export function Banner({
  icon,
  message,
  tone = 'info',
  action,
}: Notice): ReactElement {
  const borderColor = useColors()[TONES[tone].border];
  return (
    <View style={[useCardSurface(), styles.banner, { borderColor }]}>
      <IconDisc name={icon} size={32} color={TONES[tone].icon} />
      <AppText variant="small" room="tight" fill style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Tappable onPress={() => action.onPress()} style={styles.action}>
          <AppText
            variant="smallStrong"
            color="accentText"
            room="tight"
            centered
          >
            {action.label}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 50,
    paddingHorizontal: SPACE.sm,
  },
  message: { paddingVertical: SPACE.sm },
  action: { minWidth: 56, maxWidth: 104, paddingHorizontal: SPACE.xs },
});
