import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Note } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { ListCard, Section } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { PendingScreen } from '../../../shared/components/Pending';
import { Screen } from '../../../shared/components/Screen';
import { useSingleAttempt } from '../../../shared/hooks/useAttempt';
import { useFormat } from '../../../shared/hooks/useFormat';
import type { RouteProps } from '../../../shared/constants/routes';
import { useActions, useLogbook } from '../../../store/hooks';
import { damagedDays } from '../../../store/queries/damageQueries';
import { useQuery } from '../../../store/useQuery';

export function DamagedRecordsScreen({
  navigation,
}: RouteProps<'DamagedRecords'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { attempt } = useSingleAttempt();
  const { savePreferences } = useActions();
  const damageSeen = useLogbook(state => state.damaged);
  const query = useQuery(damagedDays);
  const report = query.data;
  if (!report) {
    return <PendingScreen title={t('damage.title')} query={query} />;
  }

  async function acknowledge(): Promise<void> {
    await savePreferences(() => ({ damageSeen }));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('damage.title')}
      footer={
        <Button
          label={t('damage.understood')}
          onPress={() => attempt(acknowledge)}
        />
      }
    >
      <AppText color="secondary">{t('damage.intro')}</AppText>
      {(['entries', 'days', 'reports'] as const)
        .filter(kind => report[kind].length > 0)
        .map(kind => (
          <Section key={kind} title={t(`damage.${kind}.title`)}>
            <Note>{t(`damage.${kind}.detail`)}</Note>
            <ListCard tone="over">
              {report[kind].map(date => (
                <ListRow
                  key={date}
                  title={format.fullDate(date)}
                  onPress={
                    kind === 'reports'
                      ? undefined
                      : () => navigation.navigate('Timeline', { date })
                  }
                />
              ))}
            </ListCard>
          </Section>
        ))}
      {report.settings && (
        <Banner
          icon="cog-outline"
          tone="warning"
          message={t('damage.settings')}
        />
      )}
      <Button
        kind="secondary"
        icon="backup-restore"
        label={t('restore.title')}
        onPress={() => navigation.navigate('Restore')}
      />
    </Screen>
  );
}
