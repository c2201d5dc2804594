import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  withPlacesCarried,
  type ChangeRow,
} from '../../../domain/edits/fillIn';
import { placesOf } from '../../../domain/input/places';
import { without } from '../../../domain/lists';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { ChangeRowFields } from './ChangeRowFields';
import { blankRow, timesOf, type RowDays, type TypedRow } from './rowsSchema';

interface ChangeRowsProps {
  days: RowDays;
  /** What came before the first row, oldest first. */
  earlier: Omit<ChangeRow, 'at'>[];
  farmWork: boolean;
}

/** A form's `rows` of time, status and place, as on a paper log. */
export function ChangeRows({
  days,
  earlier,
  farmWork,
}: ChangeRowsProps): ReactElement {
  const { t } = useTranslation();
  const { setFocus, getValues } = useFormContext<{ rows: TypedRow[] }>();
  const { fields, insert, remove } = useFieldArray<{ rows: TypedRow[] }>({
    name: 'rows',
  });
  // Watched values trail `fields` by one render when a row comes or goes.
  useWatch({ name: 'rows' });
  const rows = getValues('rows');
  const [open, setOpen] = useState(rows.findIndex(({ time }) => time === ''));
  const times = timesOf(rows, days);
  const placed = withPlacesCarried(rows, earlier.at(-1));

  function addRowAt(index: number): void {
    insert(
      index,
      blankRow([...earlier, ...getValues('rows').slice(0, index)]),
      { focusName: `rows.${index}.time` },
    );
    setOpen(index);
  }

  // A run of new rows goes on above the logged ones that follow it.
  function moveBelow(index: number): void {
    const [row, next] = getValues('rows').slice(index);
    if (!row!.time) {
      setFocus(`rows.${index}.time`);
    } else if (!next || (next.entryId && !row!.entryId)) {
      addRowAt(index + 1);
    } else {
      setFocus(`rows.${index + 1}.time`);
    }
  }

  function moveToPlaceOrBelow(index: number): void {
    const row = withPlacesCarried(getValues('rows'), earlier.at(-1))[index]!;
    return row.location || !row.time
      ? moveBelow(index)
      : setFocus(`rows.${index}.location`);
  }

  return (
    <Column gap="sm">
      {fields.map(
        ({ id }, index) =>
          rows[index] && (
            <ChangeRowFields
              key={id}
              index={index}
              row={placed[index]!}
              time={times[index]!}
              days={days}
              farmWork={farmWork}
              places={
                index === open
                  ? placesOf([...earlier, ...without(rows, [rows[index]])])
                  : []
              }
              isOpen={index === open}
              onOpen={() => setOpen(index)}
              onTimeDone={() => moveToPlaceOrBelow(index)}
              onPlaceDone={() => moveBelow(index)}
              onAddBelow={() => addRowAt(index + 1)}
              onRemove={() => {
                remove(index);
                setOpen(-1);
              }}
            />
          ),
      )}
      <Button
        kind="secondary"
        icon="plus"
        label={t('rows.add')}
        onPress={() => addRowAt(rows.length)}
      />
    </Column>
  );
}
