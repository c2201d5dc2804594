import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DUTIES, dutyOf } from '../../../domain/duty';
import type { DutyEntry } from '../../../domain/records';
import { minuteOf } from '../../../domain/time';
import { Note } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { PendingScreen } from '../../../shared/components/Pending';
import { Screen } from '../../../shared/components/Screen';
import type { RouteProps } from '../../../shared/constants/routes';
import {
  DutyField,
  EntryNotesFields,
  entryNotesSchema,
  typedEntryNotes,
} from '../../../shared/forms/EntryFields';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { MomentField } from '../../../shared/forms/MomentField';
import { pastMoment, typedMoment } from '../../../shared/forms/schemas';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useAnnounceChange } from '../../../shared/hooks/useAnnounceChange';
import { useConfirmLoss } from '../../../shared/hooks/useConfirmLoss';
import {
  useActions,
  useDriver,
  useReadNow,
  useToday,
} from '../../../store/hooks';
import { storedEntry } from '../../../store/queries/entryQueries';
import { useQuery } from '../../../store/useQuery';
import { useSaveEntry } from '../hooks/useSaveEntry';

function EntryForm({
  entry,
  navigation,
}: { entry: DutyEntry } & Pick<
  RouteProps<'EditEntry'>,
  'navigation'
>): ReactElement {
  const { t } = useTranslation();
  const { profile, priorHours } = useDriver();
  const today = useToday();
  const { editEntry, deleteEntry } = useActions();
  const confirmLoss = useConfirmLoss();
  const announce = useAnnounceChange();
  const saveEntry = useSaveEntry();
  const at = pastMoment(profile, useReadNow());
  const form = useZodForm(
    entryNotesSchema.extend({ duty: z.enum(DUTIES), at }),
    {
      ...typedEntryNotes(entry),
      duty: dutyOf(entry),
      at: typedMoment(profile, minuteOf(entry.startAt)),
    },
  );
  const isOpeningRest = entry.startAt === priorHours?.restBeganAt;

  async function remove(): Promise<'stay' | void> {
    const confirmed = await confirmLoss({
      title: t('entry.deleteTitle'),
      message: t('entry.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    return confirmed
      ? announce(t('change.entryDeleted'), await deleteEntry(entry))
      : 'stay';
  }

  return (
    <FormScreen
      title={t('entry.edit')}
      subtitle={t('entry.homeTime')}
      form={form}
      onSave={input =>
        saveEntry(mayReplace => editEntry(entry, input, mayReplace))
      }
      alternative={
        isOpeningRest
          ? undefined
          : {
              kind: 'quietDanger',
              icon: 'trash-can-outline',
              label: t('entry.delete'),
              run: remove,
            }
      }
    >
      {entry.locationCopiedBy === 'voice' && (
        <Banner
          icon="map-marker-question-outline"
          tone="warning"
          message={t('entry.voiceLocation')}
        />
      )}
      {isOpeningRest ? (
        <Banner
          icon="history"
          message={t('refusals.isOpeningRest')}
          action={{
            label: t('common.change'),
            onPress: () => navigation.replace('PriorHours'),
          }}
        />
      ) : (
        <>
          <DutyField
            name="duty"
            farmWork={profile.farmWork || entry.special === 'AG'}
          />
          <MomentField
            name="at"
            label={t('entry.start')}
            calendar={profile}
            latest={today}
          />
        </>
      )}
      <EntryNotesFields duty={form.watch('duty')} />
      <Button
        kind="quiet"
        icon="gavel"
        label={t('claims.title')}
        onPress={() =>
          navigation.navigate('Exceptions', { at: minuteOf(entry.startAt) })
        }
      />
    </FormScreen>
  );
}

export function EditEntryScreen({
  route,
  navigation,
}: RouteProps<'EditEntry'>): ReactElement {
  const { t } = useTranslation();
  const { id, startAt } = route.params.entry;
  const query = useQuery(storedEntry, id, startAt);
  // The form keeps the entry that it opened with, while it saves or deletes it.
  const [entry, setEntry] = useState<DutyEntry>();
  if (!entry && query.data) {
    setEntry(query.data);
  }
  if (entry) {
    return <EntryForm entry={entry} navigation={navigation} />;
  }
  return query.data === null ? (
    <Screen title={t('entry.edit')}>
      <Note>{t('refusals.gone')}</Note>
    </Screen>
  ) : (
    <PendingScreen title={t('entry.edit')} query={query} />
  );
}
