import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Clocks } from '../../../domain/hours/clocks';
import { RULES } from '../../../domain/hours/ruleBooks';
import { formatDuration } from '../../../domain/time';
import { AppText } from '../../../shared/components/AppText';
import { Card, Section } from '../../../shared/components/Card';
import { Column } from '../../../shared/components/Layout';
import { SPACE } from '../../../shared/constants/tokens';

export function OnArrival({
  clocks: { readings },
}: {
  clocks: Clocks;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('plan.onArrival')}>
      <Card style={styles.clocks}>
        {RULES.map(
          rule =>
            readings[rule] && (
              <Column key={rule} accessible fill>
                <AppText
                  variant="label"
                  color="secondary"
                  room="fixed"
                  centered
                >
                  {t(`clocks.names.${rule}`)}
                </AppText>
                <AppText variant="title" room="tight" centered>
                  {formatDuration(readings[rule].remaining)}
                </AppText>
              </Column>
            ),
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  clocks: { flexDirection: 'row', gap: 0, paddingHorizontal: SPACE.xs },
});
