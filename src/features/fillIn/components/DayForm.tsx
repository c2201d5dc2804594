import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { sketchDay } from '../../../domain/day/sketch';
import type { ChangeRow } from '../../../domain/edits/fillIn';
import { formatDuration } from '../../../domain/time';
import { Note } from '../../../shared/components/AppText';
import { DayGraph } from '../../../shared/components/DayGraph';
import { DayTotals } from '../../../shared/components/DayTotals';
import { Column } from '../../../shared/components/Layout';
import type { ScreenProps } from '../../../shared/components/Screen';
import { SPACE } from '../../../shared/constants/tokens';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { ChangeRows } from '../../../shared/forms/rows/ChangeRows';
import {
  checkedRows,
  readableRows,
  typedRowsSchema,
  type RowDays,
  type TypedRow,
} from '../../../shared/forms/rows/rowsSchema';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useDriver, useNow, useReadNow } from '../../../store/hooks';
import { useRowDoubts } from '../hooks/useRowDoubts';

interface DayFormProps extends Pick<ScreenProps, 'subtitle' | 'onBack'> {
  days: RowDays;
  rows: TypedRow[];
  earlier: ChangeRow[];
  /** The day's prior hours. */
  priorMinutes: number;
  /** The least work that the rows should hold, where they take the place of prior hours. */
  expectedWork: number;
  saveLabel: string;
  hasUnsaved: boolean;
  onChange(rows: TypedRow[]): void;
  onSave(rows: ChangeRow[]): Promise<unknown>;
  goOn?(): void;
}

/** One day's rows under its graph, which follows the typing. */
export function DayForm({
  days,
  rows,
  earlier,
  priorMinutes,
  expectedWork,
  onChange,
  onSave,
  ...screen
}: DayFormProps): ReactElement {
  const { t } = useTranslation();
  const { farmWork } = useDriver().profile;
  const readNow = useReadNow();
  const settleDoubts = useRowDoubts();
  const form = useZodForm(
    z
      .object({ rows: typedRowsSchema })
      .transform((typed, context) =>
        checkedRows(typed.rows, days, readNow(), context),
      ),
    { rows },
  );
  const { watch, getValues } = form;
  useEffect(
    () => watch(() => onChange(getValues('rows'))).unsubscribe,
    [getValues, onChange, watch],
  );
  const sketch = sketchDay(
    days.calendar,
    days.first,
    [...earlier.slice(-1), ...readableRows(watch('rows'), days)],
    useNow(),
  );

  return (
    <FormScreen
      {...screen}
      title={t('fill.title', { date: useFormat().date(days.first) })}
      form={form}
      onSave={async checked =>
        (await settleDoubts(
          checked,
          sketch.totals.D + sketch.totals.ON,
          expectedWork,
        ))
          ? onSave(checked)
          : 'stay'
      }
      pinned={
        <Column gap="xs" style={styles.graph}>
          <DayGraph page={sketch} />
          <DayTotals totals={sketch.totals} />
        </Column>
      }
    >
      {priorMinutes > 0 && (
        <Note>
          {t('day.priorHoursNote', { hours: formatDuration(priorMinutes) })}
        </Note>
      )}
      <ChangeRows days={days} earlier={earlier} farmWork={farmWork} />
      <Note>{t('rows.hint')}</Note>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  graph: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.xs },
});
