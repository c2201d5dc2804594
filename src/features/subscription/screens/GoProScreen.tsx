import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaidPlan } from '../../../domain/entitlement';
import { useServices } from '../../../services/ServicesContext';
import { AppText, Note } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { IconDisc } from '../../../shared/components/Icon';
import { Column, Row } from '../../../shared/components/Layout';
import { Screen } from '../../../shared/components/Screen';
import type { RouteProps } from '../../../shared/constants/routes';
import { useHasPro, useHasTrialLeft } from '../../../store/hooks';
import { Benefits } from '../components/Benefits';
import { PlanCard } from '../components/PlanCard';
import { usePurchases } from '../hooks/usePurchases';

const PLANS: PaidPlan[] = ['monthly', 'annual'];

export function GoProScreen({
  route,
  navigation,
}: RouteProps<'GoPro'>): ReactElement {
  const { t } = useTranslation();
  const { feature } = route.params;
  const { prices } = useServices();
  const [plan, setPlan] = useState<PaidPlan>('monthly');
  const store = usePurchases();
  const hasTrial = useHasTrialLeft();
  // However Pro arrives, there is nothing left to sell.
  const isDone = [useHasPro(), useIsFocused()].every(Boolean);
  useEffect(
    () => (isDone ? navigation.goBack() : undefined),
    [isDone, navigation],
  );

  return (
    <Screen
      title={t('pro.title')}
      footer={
        <>
          {store.failure && (
            <Banner
              icon="alert-outline"
              tone="warning"
              message={store.failure}
            />
          )}
          {store.available && (
            <>
              <Note centered room="tight">
                {t(hasTrial ? 'pro.terms' : 'pro.termsAfterTrial', {
                  price: prices[plan],
                  per: t(`pro.per.${plan}`),
                })}
              </Note>
              <Button
                label={t(hasTrial ? 'pro.startTrial' : 'pro.subscribe')}
                busy={store.busy}
                onPress={() => store.buy(plan)}
              />
            </>
          )}
        </>
      }
    >
      <Card featured>
        <Row gap="md">
          <IconDisc name="shield-star-outline" size={48} />
          <Column fill>
            <AppText role="heading" variant="title">
              {t('pro.hero')}
            </AppText>
            <Note>
              {feature ? t(`pro.needed.${feature}`) : t('pro.heroDetail')}
            </Note>
          </Column>
        </Row>
      </Card>
      <Benefits />
      {store.available && (
        <>
          <Row role="radiogroup" aria-label={t('pro.plan')} align="stretch">
            {PLANS.map(each => (
              <PlanCard
                key={each}
                plan={each}
                chosen={each === plan}
                onChoose={() => setPlan(each)}
              />
            ))}
          </Row>
          <Button
            kind="quiet"
            label={t('pro.restore')}
            disabled={store.busy}
            onPress={store.restore}
          />
          <AppText variant="caption" color="secondary">
            {t('pro.finePrint')}
          </AppText>
        </>
      )}
      <Row>
        {(['terms', 'privacy'] as const).map(topic => (
          <Button
            key={topic}
            fill
            kind="quiet"
            label={t(`articles.${topic}.title`)}
            onPress={() => navigation.navigate('Article', { topic })}
          />
        ))}
      </Row>
    </Screen>
  );
}
