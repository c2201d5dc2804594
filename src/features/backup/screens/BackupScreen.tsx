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
  const { sharing, files } = useServices();
  const { makeBackup, savePreferences } = useActions();
  const showToast = useFeedback(state => state.showToast);
  const ask = useFeedback(state => state.ask);
  const last = useLastBackup();
  const { progress, run } = useJob();

  // The backup stands even if a full phone can't note its date.
  async function count(lastBackupAt: string): Promise<void> {
    await savePreferences(() => ({ lastBackupAt })).catch(() => {});
    showToast({ message: t('backup.saved') });
  }

  async function save(onProgress: OnProgress): Promise<void> {
    const { file, createdAt } = await makeBackup(onProgress);
    return (await files.saveAs(file))
      ? count(createdAt)
      : showToast({ message: t('backup.dismissed') });
  }

  // A share sheet can't tell a sent message from a discarded draft. Only the driver can.
  async function share(onProgress: OnProgress): Promise<void> {
    const { file, createdAt } = await makeBackup(onProgress);
    const arrived =
      (await sharing.share([file], t('backup.shareTitle'))) === 'shared' &&
      (await ask({
        title: t('backup.arrived.title'),
        message: t('backup.arrived.message'),
        confirmLabel: t('backup.arrived.yes'),
        cancelLabel: t('backup.arrived.unsure'),
      }));
    return arrived
      ? count(createdAt)
      : showToast({ message: t('backup.dismissed') });
  }

  return (
    <Screen
      title={t('backup.title')}
      footer={
        progress === null ? (
          <>
            <Button label={t('backup.make')} onPress={() => run(save)} />
            <Button
              kind="secondary"
              label={t('backup.share')}
              onPress={() => run(share)}
            />
          </>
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
