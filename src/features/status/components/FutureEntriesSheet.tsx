import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DutyEntry } from '../../../domain/records';
import { AppText, Note } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Sheet } from '../../../shared/components/Sheet';
import { useAnnounceChange } from '../../../shared/hooks/useAnnounceChange';
import { useSingleAttempt } from '../../../shared/hooks/useAttempt';
import { useConfirmLoss } from '../../../shared/hooks/useConfirmLoss';
import { useWhen } from '../../../shared/hooks/useFormat';
import { useDescribeEntries } from '../../../shared/hooks/useSaveChange';
import { useActions, useNow } from '../../../store/hooks';

/** Entries that a wrong clock left in the future are settled before anything else is logged. */
export function FutureEntriesSheet({
  entries,
  onClose,
}: {
  entries: DutyEntry[];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { attempt } = useSingleAttempt();
  const { settleFutureEntries } = useActions();
  const [announce, confirmLoss] = [useAnnounceChange(), useConfirmLoss()];
  const list = useDescribeEntries()(entries);
  const time = useWhen()(useNow());
  const count = entries.length;

  async function remove(): Promise<void> {
    if (
      await confirmLoss({
        title: t('future.remove', { count }),
        message: list,
        confirmLabel: t('common.delete'),
      })
    ) {
      announce(t('future.removed'), await settleFutureEntries(false));
    }
  }

  return (
    <Sheet title={t('future.title')} onClose={onClose}>
      <Note>{t('future.intro', { time, count })}</Note>
      <Card>
        <AppText variant="small">{list}</AppText>
      </Card>
      {count === 1 && (
        <Button
          label={t('future.move')}
          onPress={() =>
            attempt(async () =>
              announce(t('change.entrySaved'), await settleFutureEntries(true)),
            )
          }
        />
      )}
      <Button
        kind="secondary"
        label={t('future.remove', { count })}
        onPress={() => attempt(remove)}
      />
      <Note>{t('future.orFixClock')}</Note>
    </Sheet>
  );
}
