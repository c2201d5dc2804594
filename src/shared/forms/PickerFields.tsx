import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { CalendarSheet } from '../components/CalendarSheet';
import { ListCard } from '../components/Card';
import { Icon, type IconName } from '../components/Icon';
import { Row } from '../components/Layout';
import { ToggleRow } from '../components/ListRow';
import type { DateLimits } from '../components/MonthSwitcher';
import { Sheet } from '../components/Sheet';
import { Tappable } from '../components/Tappable';
import { useFormat } from '../hooks/useFormat';
import type { Choice } from './ChoiceFields';
import { FieldFrame, useFieldBox, type FieldProps } from './FieldFrame';

interface OpenerProps {
  label: string;
  shown: string | undefined;
  icon: IconName;
  invalid: boolean;
  renderSheet(close: () => void): ReactElement;
}

function Opener({
  label,
  shown,
  icon,
  invalid,
  renderSheet,
}: OpenerProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const text = shown ?? t('common.choose');
  return (
    <>
      <Tappable
        aria-label={`${label}: ${text}`}
        onPress={() => setOpen(true)}
        style={useFieldBox(invalid)}
      >
        <Row gap="xs">
          <AppText color={shown ? 'text' : 'secondary'} room="row" fill>
            {text}
          </AppText>
          <Icon name={icon} size={20} color="secondary" />
        </Row>
      </Tappable>
      {open && renderSheet(() => setOpen(false))}
    </>
  );
}

/** One of a long list, picked by name. */
export function ListField({
  choices,
  ...frame
}: FieldProps & { choices: Choice[] }): ReactElement {
  const { field, fieldState } = useController({ name: frame.name });
  const renderSheet = (close: () => void): ReactElement => (
    <Sheet title={frame.label} onClose={close}>
      <ListCard role="radiogroup" aria-label={frame.label}>
        {choices.map(({ value, label, detail }) => (
          <ToggleRow
            key={value}
            kind="radio"
            title={label}
            detail={detail}
            checked={field.value === value}
            onChange={() => {
              field.onChange(value);
              close();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
  return (
    <FieldFrame {...frame}>
      <Opener
        label={frame.label}
        shown={choices.find(({ value }) => value === field.value)?.label}
        icon="chevron-down"
        invalid={fieldState.invalid}
        renderSheet={renderSheet}
      />
    </FieldFrame>
  );
}

type DateProps = FieldProps & DateLimits & { onPick?(): void };

/** The date's button alone, for fields that lay out their own label. */
export function DateBox({
  name,
  label,
  earliest,
  latest,
  onPick,
}: DateProps): ReactElement {
  const format = useFormat();
  const { field, fieldState } = useController({ name });
  const renderSheet = (close: () => void): ReactElement => (
    <CalendarSheet
      title={label}
      value={field.value}
      earliest={earliest}
      latest={latest}
      onPick={date => {
        field.onChange(date);
        onPick?.();
      }}
      onClose={close}
    />
  );
  return (
    <Opener
      label={label}
      shown={format.fullDate(field.value)}
      icon="calendar-outline"
      invalid={fieldState.invalid}
      renderSheet={renderSheet}
    />
  );
}

export function DateField(props: DateProps): ReactElement {
  return (
    <FieldFrame {...props}>
      <DateBox {...props} />
    </FieldFrame>
  );
}
