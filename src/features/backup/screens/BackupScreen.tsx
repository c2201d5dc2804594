import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/ServicesContext';
import { AppText, Note } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card, ListCard } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { JobProgress } from '../../../shared/components/ProgressPill';
import { Screen } from '../../../shared/components/Screen';
import type { RouteProps } from '../../../shared/constants/routes';
import { useJob } from '../../../shared/hooks/useJob';
import { useActions, useFeedback } from '../../../store/hooks';
import type { OnProgress } from '../../../store/outcomes';
import { useLastBackup } from '../hooks/useLastBackup';

export function BackupScreen({
  navigation,
}: RouteProps<'Backup'>): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { makeBackup, savePreferences } = useActions();
  const showToast = useFeedback(state => state.showToast);
  const last = useLastBackup();
  const { progress, run } = useJob();

  async function backUp(onProgress: OnProgress): Promise<void> {
    const { file, createdAt } = await makeBackup(onProgress);
    // A file that never left the phone protects nothing, so it doesn't count.
    const outcome = await sharing.share([file], t('backup.shareTitle'));
    if (outcome === 'shared') {
      await savePreferences(() => ({ lastBackupAt: createdAt }));
    }
    showToast({ message: t(`backup.${outcome}`) });
  }

  return (
    <Screen
      title={t('backup.title')}
      footer={
        progress === null ? (
          <Button label={t('backup.make')} onPress={() => run(backUp)} />
        ) : (
          <JobProgress label={t('backup.working')} fraction={progress} />
        )
      }
    >
      <Card featured tone={last.due ? 'near' : undefined}>
        <AppText variant="title">{last.text}</AppText>
        <Note>{t('backup.why')}</Note>
      </Card>
      <AppText color="secondary">{t('backup.how')}</AppText>
      <ListCard>
        <ListRow
          icon="backup-restore"
          title={t('restore.title')}
          detail={t('restore.hint')}
          onPress={() => navigation.navigate('Restore')}
        />
      </ListCard>
    </Screen>
  );
}
