import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Tappable } from '../../../shared/components/Tappable';
import { RADIUS, SPACE } from '../../../shared/constants/tokens';
import { themedStyles } from '../../../shared/hooks/useColors';

const HOLD_MS = 1500;

export function HoldToLeave({ onHeld }: { onHeld(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [held] = useState(() => new Animated.Value(0));
  const width = held.interpolate({
    inputRange: [0, 1],
    outputRange: ['0%', '100%'],
  });
  const fill = (): void =>
    Animated.timing(held, {
      toValue: 1,
      duration: HOLD_MS,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start(({ finished }) => finished && onHeld());

  return (
    <Tappable
      onPressIn={fill}
      onPressOut={() => held.setValue(0)}
      accessibilityActions={[{ name: 'leave', label: t('roadside.leave') }]}
      onAccessibilityAction={onHeld}
      style={styles.button}
    >
      <Animated.View style={[styles.fill, { width }]} />
      <Icon name="lock-outline" size={20} color="accentText" />
      <AppText variant="strong" room="tight" selectable={false}>
        {t('roadside.holdToLeave')}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      overflow: 'hidden',
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    fill: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      opacity: 0.5,
      backgroundColor: colors.accent,
    },
  }),
);
