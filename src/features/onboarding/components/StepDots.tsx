import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Layout';
import { RADIUS } from '../../../shared/constants/tokens';
import { themedStyles } from '../../../shared/hooks/useColors';

export function StepDots({
  current,
  count,
}: {
  current: number;
  count: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t('onboarding.step', { step: current + 1, steps: count })}
    >
      {Array.from({ length: count }, (_, step) => (
        <Fragment key={step}>
          {step > 0 && (
            <View style={[styles.link, step <= current && styles.reached]} />
          )}
          <View style={[styles.dot, step <= current && styles.reached]}>
            {step < current ? (
              <Icon name="check" size={16} color="onAccent" />
            ) : (
              <AppText
                variant="caption"
                room="fixed"
                color={step === current ? 'onAccent' : 'secondary'}
              >
                {step + 1}
              </AppText>
            )}
          </View>
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    dot: {
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.hairline,
    },
    link: { flex: 1, height: 2, backgroundColor: colors.hairline },
    reached: { backgroundColor: colors.accent },
  }),
);
