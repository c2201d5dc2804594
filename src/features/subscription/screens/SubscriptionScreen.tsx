import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dateAt } from '../../../domain/calendar';
import { minuteOf } from '../../../domain/time';
import { AppText, Note } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Card, Section } from '../../../shared/components/Card';
import { Screen } from '../../../shared/components/Screen';
import { useFormat } from '../../../shared/hooks/useFormat';
import type { RouteProps } from '../../../shared/constants/routes';
import { useDriver, useEntitlements, useHasPro } from '../../../store/hooks';
import { Benefits } from '../components/Benefits';
import { usePurchases } from '../hooks/usePurchases';
import { usePlanName } from '../hooks/usePlanName';

export function SubscriptionScreen({
  navigation,
}: RouteProps<'Subscription'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pro = useHasPro();
  const planName = usePlanName();
  const store = usePurchases();
  const { profile } = useDriver();
  const { plan, validUntil } = useEntitlements(state => state.entitlement);
  const date = format.fullDate(dateAt(profile, minuteOf(validUntil)));

  return (
    <Screen
      title={t('pro.subscription')}
      footer={
        !pro && (
          <Button
            label={t('pro.seePlans')}
            onPress={() => navigation.navigate('GoPro', {})}
          />
        )
      }
    >
      <Card featured>
        <AppText variant="label" color="secondary">
          {t('pro.plan')}
        </AppText>
        <AppText variant="heading">{planName}</AppText>
        {plan !== 'none' && (
          <AppText>
            {t(pro ? 'pro.validUntil' : 'pro.endedOn', { date })}
          </AppText>
        )}
        <Note>{t(pro ? 'pro.manage' : 'pro.alwaysFree')}</Note>
      </Card>
      {store.failure && (
        <Banner icon="alert-outline" tone="warning" message={store.failure} />
      )}
      {store.available && (
        <Button
          kind="secondary"
          label={t('pro.restore')}
          busy={store.busy}
          onPress={store.restore}
        />
      )}
      <Section title={t('pro.title')}>
        <Benefits />
      </Section>
    </Screen>
  );
}
