import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../../services/files';
import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../../shared/components/Button';
import { CenteredMessage } from '../../../shared/components/CenteredMessage';
import { JobProgress } from '../../../shared/components/ProgressPill';
import { Screen } from '../../../shared/components/Screen';
import type { RouteProps } from '../../../shared/constants/routes';
import { useConfirmLoss } from '../../../shared/hooks/useConfirmLoss';
import { useJob } from '../../../shared/hooks/useJob';
import type { BackupSummary } from '../../../store/backup/restore';
import { useActions, useLogbook, useStores } from '../../../store/hooks';
import type { OnProgress } from '../../../store/outcomes';
import { BackupContents, useDescribeLoss } from '../components/BackupContents';

export function RestoreScreen({
  navigation,
}: RouteProps<'Restore'>): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { checkBackup, restoreBackup, setAsideAt } = useActions();
  const confirmLoss = useConfirmLoss();
  const { showToast } = useStores().feedback.getState();
  const phoneIsEmpty = useLogbook(state => state.phase === 'new');
  const { progress, run } = useJob();
  const describeLoss = useDescribeLoss();
  const [checked, setChecked] = useState<{
    file: PickedFile;
    summary: BackupSummary;
  } | null>(null);

  async function choose(onProgress: OnProgress): Promise<void> {
    const file = await files.pick();
    if (file) {
      setChecked(null);
      setChecked({ file, summary: await checkBackup(file, onProgress) });
    }
  }

  async function restore(file: PickedFile): Promise<void> {
    const loss = checked?.summary.onlyOnPhone;
    const lost = loss ? describeLoss(loss) : [];
    const confirmed =
      phoneIsEmpty ||
      (await confirmLoss({
        title: t('restore.confirmTitle'),
        message: [
          t('restore.keepsOld'),
          (await setAsideAt()) && t('restore.erasesSetAside'),
          lost.length > 0 && [t('restore.loss.title'), ...lost].join('\n'),
        ]
          .filter(Boolean)
          .join('\n\n'),
        confirmLabel: t('entry.replace'),
      }));
    if (
      confirmed &&
      (await run(onProgress => restoreBackup(file, onProgress)))
    ) {
      showToast({ message: t('restore.done') });
      navigation.popTo('Home', { screen: 'Today' });
    }
  }

  const chooseButton = (
    <Button
      kind={checked ? 'quiet' : 'primary'}
      label={t(checked ? 'restore.chooseAnother' : 'restore.choose')}
      onPress={() => run(choose)}
    />
  );
  const mainButton = checked ? (
    <Button
      kind={phoneIsEmpty ? 'primary' : 'danger'}
      label={t('restore.go')}
      onPress={() => restore(checked.file)}
    />
  ) : (
    chooseButton
  );

  return (
    <Screen
      title={t('restore.title')}
      footer={
        progress === null ? (
          mainButton
        ) : (
          <JobProgress
            label={t(checked ? 'restore.restoring' : 'restore.checking')}
            fraction={progress}
          />
        )
      }
    >
      {checked ? (
        <>
          <BackupContents summary={checked.summary} />
          {chooseButton}
        </>
      ) : (
        <CenteredMessage
          icon="backup-restore"
          title={t('restore.introTitle')}
          message={t('restore.intro')}
        />
      )}
    </Screen>
  );
}
