import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DUTIES, dutyOf } from '../../../domain/duty';
import { minuteOf } from '../../../domain/time';
import { Banner } from '../../../shared/components/Banner';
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
import type { RouteProps } from '../../../shared/types/navigation';
import {
  useActions,
  useDriver,
  useFeedback,
  useReadNow,
  useToday,
} from '../../../store/hooks';
import { useSaveEntry } from '../hooks/useSaveEntry';

export function EditEntryScreen({
  route,
  navigation,
}: RouteProps<'EditEntry'>): ReactElement {
  const { entry } = route.params;
  const { t } = useTranslation();
  const { profile, statement } = useDriver();
  const today = useToday();
  const { editEntry, deleteEntry } = useActions();
  const ask = useFeedback(state => state.ask);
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
  const ofStatement = entry.startAt === statement?.restBeganAt;

  async function remove(): Promise<'stay' | void> {
    const confirmed = await ask({
      title: t('entry.deleteTitle'),
      message: t('entry.deleteMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      destructive: true,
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
        ofStatement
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
      {ofStatement ? (
        <Banner
          icon="history"
          message={t('refusals.belongsToStatement')}
          action={{
            label: t('common.change'),
            onPress: () => navigation.replace('Statement'),
          }}
        />
      ) : (
        <>
          <DutyField name="duty" />
          <MomentField
            name="at"
            label={t('entry.start')}
            calendar={profile}
            latest={today}
          />
        </>
      )}
      <EntryNotesFields duty={form.watch('duty')} />
    </FormScreen>
  );
}
