import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { isRest } from '../../../domain/duty';
import type { StatementInput } from '../../../domain/edits/statement';
import { statedWork } from '../../../domain/log';
import type { DutyEntry } from '../../../domain/records';
import { formatDuration, minuteOf } from '../../../domain/time';
import { Note } from '../../../shared/components/AppText';
import { PendingScreen } from '../../../shared/components/Pending';
import { StatementFields } from '../../../shared/forms/driver/StatementFields';
import { statementSchema } from '../../../shared/forms/driver/statementSchema';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { blankMoment, typedMoment } from '../../../shared/forms/schemas';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useAnnounceChange } from '../../../shared/hooks/useAnnounceChange';
import {
  useActions,
  useDriver,
  useReadNow,
  useToday,
} from '../../../store/hooks';
import { firstEntry } from '../../../store/queries/extentQueries';
import { useQuery } from '../../../store/useQuery';

function StatementForm({ first }: { first: DutyEntry | null }): ReactElement {
  const { t } = useTranslation();
  const driver = useDriver();
  const { profile, statement } = driver;
  const today = useToday();
  const { saveStatement } = useActions();
  const announce = useAnnounceChange();
  const began = first
    ? typedMoment(profile, minuteOf(first.startAt))
    : blankMoment(today);
  const stated = Object.entries(statedWork(driver));
  const schema = z.object({
    statement: statementSchema(profile, useReadNow()),
  });
  const form = useZodForm(schema, {
    statement: {
      rest: isRest(first?.status) ? began : blankMoment(began.date),
      location: first?.location ?? '',
      hours: Object.fromEntries(
        stated.map(([date, minutes]) => [date, formatDuration(minutes)]),
      ),
    },
  });
  const save = async (input: StatementInput | null): Promise<void> =>
    announce(
      t(input ? 'statement.saved' : 'statement.removed'),
      await saveStatement(input),
    );

  return (
    <FormScreen
      title={t('statement.title')}
      form={form}
      onSave={values => save(values.statement)}
      alternative={
        statement && {
          kind: 'quietDanger',
          label: t('statement.remove'),
          run: () => save(null),
        }
      }
    >
      <Note>{t('statement.settingsHint')}</Note>
      <StatementFields calendar={profile} today={today} />
    </FormScreen>
  );
}

export function StatementScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(firstEntry);
  return query.data === undefined ? (
    <PendingScreen title={t('statement.title')} query={query} />
  ) : (
    <StatementForm first={query.data} />
  );
}
