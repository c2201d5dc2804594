import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dayPages, type DayPage } from '../../../domain/day/dayPage';
import { rangeToFill, rowOf } from '../../../domain/edits/fillIn';
import { isLocked } from '../../../domain/entitlement';
import { entriesThrough, inOrder, type Log } from '../../../domain/log';
import {
  earlierOf,
  laterOf,
  type DateRange,
  type LogDate,
} from '../../../domain/time';
import { Button } from '../../../shared/components/Button';
import { CenteredMessage } from '../../../shared/components/CenteredMessage';
import { PendingScreen } from '../../../shared/components/Pending';
import { Screen } from '../../../shared/components/Screen';
import type { RouteProps } from '../../../shared/constants/routes';
import {
  readableRows,
  type RowDays,
  type TypedRow,
} from '../../../shared/forms/rows/rowsSchema';
import { useDraft } from '../../../shared/hooks/useDraft';
import { useHardwareBack } from '../../../shared/hooks/useHardwareBack';
import { useSaveChange } from '../../../shared/hooks/useSaveChange';
import {
  useActions,
  useDriver,
  useHasPro,
  useNow,
  useToday,
} from '../../../store/hooks';
import { logOfDays } from '../../../store/queries/dayQueries';
import { useQuery } from '../../../store/useQuery';
import { DayForm } from '../components/DayForm';
import { startingRows } from '../utils/startingRows';

/** What is typed on each of some days, and which of them is showing. */
interface FillInDraft extends DateRange {
  step: number;
  typed: Record<LogDate, TypedRow[]>;
}

interface DaysProps extends Pick<RouteProps<'FillIn'>, 'navigation'> {
  log: Log;
  pages: DayPage[];
  draft: FillInDraft;
}

/** Nothing is saved until the last day is done, so that no clock or page rests on half a week. */
function Days({ log, pages, draft, navigation }: DaysProps): ReactElement {
  const { t } = useTranslation();
  const { fillIn, keepDraft } = useActions();
  const saveChange = useSaveChange();
  const today = useToday();
  const [step, setStep] = useState(draft.step);
  const { typed } = draft;
  const [resumed] = useState(Object.keys(typed).length > 0);
  const back = step > 0 ? (): void => setStep(step - 1) : undefined;
  useHardwareBack(back ?? null);

  const calendar = log.driver.profile;
  const page = pages[step]!;
  const isLast = page === pages.at(-1);
  const daysOf = ({ date }: DayPage): RowDays => ({
    calendar,
    first: date,
    last: date,
  });
  const done = pages
    .slice(0, step)
    .flatMap(each =>
      inOrder(readableRows(typed[each.date]!, daysOf(each)), ({ at }) => at),
    );
  const earlier = [
    ...entriesThrough(log.entries, pages[0]!.start - 1).map(rowOf),
    ...done,
  ];
  const shown = typed[page.date] ?? startingRows(log.driver, page, earlier);
  const among = pages.map(({ date }) => date).filter(date => date < today);

  return (
    <DayForm
      key={page.date}
      subtitle={
        pages.length > 1
          ? t('fill.step', { position: step + 1, total: pages.length })
          : t('entry.homeTime')
      }
      days={daysOf(page)}
      rows={shown}
      earlier={earlier}
      priorMinutes={page.priorMinutes}
      expectedWork={
        page.priorMinutes > 0 && pages.length > 1
          ? page.priorMinutes + page.totals.D + page.totals.ON
          : 0
      }
      saveLabel={t(isLast ? 'common.save' : 'fill.nextDay')}
      hasUnsaved={
        resumed || Object.keys(typed).some(date => date !== page.date)
      }
      onBack={back}
      onChange={rows => {
        typed[page.date] = rows;
        void keepDraft('fillIn', { ...draft, step, typed });
      }}
      onSave={async rows => {
        if (isLast) {
          return saveChange(
            t('fill.saved', { count: pages.length }),
            confirmed => fillIn(draft, [...done, ...rows], confirmed),
          );
        }
        typed[page.date] ??= shown;
        setStep(step + 1);
        return 'stay';
      }}
      goOn={
        among.length > 1
          ? () => navigation.replace('SignDay', { date: among[0]!, among })
          : undefined
      }
    />
  );
}

/** A draft that shares a day with those asked for is taken up whole, so that none of it is lost. */
function draftFor(asked: DateRange, kept: FillInDraft | null): FillInDraft {
  return kept && kept.first <= asked.last && kept.last >= asked.first
    ? {
        first: earlierOf(kept.first, asked.first),
        last: laterOf(kept.last, asked.last),
        step: kept.first <= asked.first ? kept.step : 0,
        typed: kept.typed,
      }
    : { ...asked, step: 0, typed: {} };
}

/** Holds the draft above the lock, which can come down at midnight while rows are being typed. */
function DaysOrLock({
  kept,
  route,
  navigation,
}: RouteProps<'FillIn'> & { kept: FillInDraft | null }): ReactElement {
  const { t } = useTranslation();
  const { keepDraft } = useActions();
  const [draft] = useState(
    draftFor(rangeToFill(useDriver(), route.params), kept),
  );
  const { first, last } = draft;
  const [today, now, pro] = [useToday(), useNow(), useHasPro()];
  const query = useQuery(logOfDays, first, last);
  // This runs on leaving the screen, and not when the app is closed.
  useEffect(
    () => () => {
      if (Object.keys(draft.typed).length > 0) {
        void keepDraft('fillIn', null);
      }
    },
    [draft, keepDraft],
  );
  const log = query.data;
  if (!log) {
    return <PendingScreen title={t('fill.open')} query={query} />;
  }
  const pages = dayPages(log, first, last, now);
  if (pages.some(page => isLocked(page, today, pro))) {
    return (
      <Screen title={t('fill.open')}>
        <CenteredMessage
          icon="shield-star-outline"
          title={t('fill.needsPro')}
          message={t('pro.needed.olderDays')}
        >
          <Button
            label={t('pro.seePlans')}
            onPress={() =>
              navigation.navigate('GoPro', { feature: 'olderDays' })
            }
          />
        </CenteredMessage>
      </Screen>
    );
  }
  return <Days log={log} pages={pages} draft={draft} navigation={navigation} />;
}

export function FillInScreen(props: RouteProps<'FillIn'>): ReactElement | null {
  const kept = useDraft<FillInDraft>('fillIn');
  return kept === undefined ? null : <DaysOrLock {...props} kept={kept} />;
}
