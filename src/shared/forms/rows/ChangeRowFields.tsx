import type { TFunction } from 'i18next';
import { useContext, useRef, useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dateAt } from '../../../domain/calendar';
import { dutyFields, offeredDuties, type Duty } from '../../../domain/duty';
import { tidyPlace } from '../../../domain/input/places';
import { rowTimeText, type RowTime } from '../../../domain/input/rowTimes';
import { tidyText } from '../../../domain/input/text';
import { without } from '../../../domain/lists';
import type { Minute } from '../../../domain/time';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { ScrollContext } from '../../components/ScrollArea';
import { Tappable } from '../../components/Tappable';
import { DUTY_LOOK } from '../../constants/dutyLook';
import { SPACE, TYPE } from '../../constants/tokens';
import { useFormat } from '../../hooks/useFormat';
import { FieldFrame, useFieldBox } from '../FieldFrame';
import { PlaceSuggestions } from '../Suggestions';
import { TextBox } from '../TextField';
import type { RowDays, TypedRow } from './rowsSchema';

interface ChangeRowFieldsProps {
  index: number;
  /** With the place that it takes from a neighbor, if none is typed. */
  row: TypedRow;
  time: RowTime;
  days: RowDays;
  farmWork: boolean;
  places: string[];
  /** The open row shows its choices. */
  isOpen: boolean;
  onOpen(): void;
  onTimeDone(): void;
  onPlaceDone(): void;
  onAddBelow(): void;
  onRemove(): void;
}

const NEXT_KEY = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  selectTextOnFocus: true,
} as const;

export function ChangeRowFields({
  index,
  row,
  time,
  days,
  farmWork,
  places,
  isOpen,
  ...on
}: ChangeRowFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { setValue, getValues, formState } = useFormContext();
  const scroll = useContext(ScrollContext);
  const frame = useRef<View>(null);
  const [part, setPart] = useState<'status' | 'place'>('status');
  const name = `rows.${index}`;
  const date =
    time.at === undefined ? days.first : dateAt(days.calendar, time.at);

  function openAt(opened: typeof part): void {
    setPart(opened);
    on.onOpen();
    if (frame.current) {
      scroll?.reveal(frame.current);
    }
  }

  const set = (field: keyof TypedRow, value: string): void =>
    setValue(`${name}.${field}`, value, {
      shouldDirty: true,
      shouldValidate: formState.isSubmitted,
    });
  const writeOut = (at?: Minute): void =>
    at === undefined ? undefined : set('time', rowTimeText(days.calendar, at));

  return (
    <View
      ref={frame}
      collapsable={false}
      role="group"
      aria-label={t('rows.name', { number: index + 1 })}
      style={styles.group}
    >
      <FieldFrame
        name={`${name}.time`}
        hint={date === days.first ? undefined : format.date(date)}
      >
        <FieldFrame name={`${name}.location`}>
          <Row gap="xs" align="stretch">
            <TextBox
              {...NEXT_KEY}
              name={`${name}.time`}
              label={t('entry.start')}
              holds="time"
              placeholder={t('moment.example')}
              onFocus={() => openAt('status')}
              onBlur={() => writeOut(time.at)}
              onSubmitEditing={on.onTimeDone}
              style={[styles.box, styles.time]}
            />
            <Tappable
              aria-label={`${t('entry.status')}: ${t(`duty.${row.duty}`)}`}
              onPress={() => openAt('status')}
              style={[useFieldBox(false), styles.status]}
            >
              <AppText
                variant="smallStrong"
                color={DUTY_LOOK[row.duty].color}
                room="fixed"
                centered
              >
                {shortDutyName(row.duty, t)}
              </AppText>
            </Tappable>
            <TextBox
              {...NEXT_KEY}
              name={`${name}.location`}
              label={t('entry.location')}
              holds="name"
              placeholder={row.location || t('entry.townAndState')}
              onFocus={() => openAt('place')}
              onBlur={() =>
                set(
                  'location',
                  tidyPlace(tidyText(getValues(`${name}.location`))),
                )
              }
              onSubmitEditing={on.onPlaceDone}
              style={[styles.box, styles.place]}
            />
          </Row>
        </FieldFrame>
      </FieldFrame>
      {isOpen && part === 'place' && (
        <PlaceSuggestions
          name={`${name}.location`}
          unsaved={places}
          onChoose={on.onPlaceDone}
        />
      )}
      {((isOpen && part === 'status') ||
        (time.at === undefined && time.alike.length > 1)) && (
        <Row wrap gap="xs">
          {offeredDuties(farmWork).map(duty => (
            <Chip
              key={duty}
              label={shortDutyName(duty, t)}
              chosen={duty === row.duty}
              onPress={() => {
                set('duty', duty);
                on.onTimeDone();
              }}
            />
          ))}
          {without(time.alike, [time.at!]).map(at => (
            <Chip
              key={at}
              icon="swap-horizontal"
              label={rowTimeText(days.calendar, at)}
              onPress={() => writeOut(at)}
            />
          ))}
          <IconButton
            icon="table-row-plus-after"
            label={t('rows.addBelow')}
            onPress={on.onAddBelow}
          />
          <IconButton
            icon="trash-can-outline"
            label={t('rows.remove')}
            onPress={on.onRemove}
          />
        </Row>
      )}
    </View>
  );
}

function shortDutyName(duty: Duty, t: TFunction): string {
  return dutyFields(duty).special === 'none' ? t(`duty.${duty}`) : duty;
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  // Three fields share one line, so their text keeps its size.
  box: { paddingHorizontal: SPACE.sm, fontSize: TYPE.body },
  time: { width: 92 },
  status: { width: 86, paddingHorizontal: 0 },
  place: { flex: 1 },
});
