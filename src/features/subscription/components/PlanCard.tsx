import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PaidPlan } from '../../../domain/entitlement';
import { useServices } from '../../../services/ServicesContext';
import { AppText, Note } from '../../../shared/components/AppText';
import { useCardSurface } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Layout';
import { Tappable } from '../../../shared/components/Tappable';
import { themedStyles } from '../../../shared/hooks/useColors';
import { useHasTrialLeft } from '../../../store/hooks';

export function PlanCard({
  plan,
  chosen,
  onChoose,
}: {
  plan: PaidPlan;
  chosen: boolean;
  onChoose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { prices } = useServices();
  const hasTrial = useHasTrialLeft();
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onChoose}
      style={[useCardSurface(), styles.card, chosen && styles.chosen]}
    >
      <Row>
        <AppText variant="label" color="secondary" room="tight" fill>
          {t(`pro.plans.${plan}`)}
        </AppText>
        <Icon
          name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
          size={20}
          color={chosen ? 'accentText' : 'secondary'}
        />
      </Row>
      <AppText variant="figure" room="tight">
        {prices[plan]}
      </AppText>
      <Note room="tight">{t(`pro.per.${plan}`)}</Note>
      {hasTrial && (
        <AppText variant="smallStrong" color="accentText" room="tight">
          {t('pro.firstWeekFree')}
        </AppText>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    card: { flex: 1, justifyContent: 'flex-start', padding: 12 },
    chosen: { borderColor: colors.accentText, backgroundColor: colors.feature },
  }),
);
