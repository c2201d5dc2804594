import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TARGET } from '../constants/tokens';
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
  /** The other answer, where the notice is a question. */
  otherAction?: Notice['action'];
}

export function Banner({
  icon,
  message,
  tone = 'info',
  action,
  otherAction,
}: Notice): ReactElement {
  const borderColor = useColors()[TONES[tone].border];
  return (
    <View style={[useCardSurface(), styles.banner, { borderColor }]}>
      {!otherAction && (
        <IconDisc name={icon} size={32} color={TONES[tone].icon} />
      )}
      <AppText variant="small" room="tight" fill style={styles.message}>
        {message}
      </AppText>
      {[action, otherAction].map(
        each =>
          each && (
            <Tappable
              key={each.label}
              onPress={() => each.onPress()}
              style={styles.action}
            >
              <AppText
                variant="smallStrong"
                color="accentText"
                room="fixed"
                centered
              >
                {each.label}
              </AppText>
            </Tappable>
          ),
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
  action: {
    minWidth: TARGET.least,
    maxWidth: 104,
    paddingHorizontal: SPACE.xs,
  },
});
