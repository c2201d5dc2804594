import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ListCard } from '../components/Card';
import { Chip } from '../components/Chip';
import type { IconName } from '../components/Icon';
import { Row } from '../components/Layout';
import { ToggleRow } from '../components/ListRow';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface Choice {
  value: string;
  label: string;
  detail?: string;
  icon?: IconName;
}

type ChoiceProps = FieldProps & {
  choices: Choice[];
  onChoose?(value: string): void;
};

export function ChipsField({
  choices,
  onChoose,
  ...frame
}: ChoiceProps): ReactElement {
  const { field } = useController({ name: frame.name });
  return (
    <FieldFrame {...frame}>
      <Row wrap role="radiogroup" aria-label={frame.label}>
        {choices.map(({ value, label, icon }) => (
          <Chip
            key={value}
            label={label}
            icon={icon}
            chosen={field.value === value}
            onPress={() => {
              field.onChange(value);
              onChoose?.(value);
            }}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

/** Stands under a section title, which is its visible label. */
export function RadioField({
  name,
  label,
  choices,
  onChoose,
}: ChoiceProps): ReactElement {
  const { field } = useController({ name });
  return (
    <FieldFrame name={name}>
      <ListCard role="radiogroup" aria-label={label}>
        {choices.map(({ value, label: title, detail }) => (
          <ToggleRow
            key={value}
            kind="radio"
            title={title}
            detail={detail}
            checked={field.value === value}
            onChange={() => {
              field.onChange(value);
              onChoose?.(value);
            }}
          />
        ))}
      </ListCard>
    </FieldFrame>
  );
}

export function CheckField({ name, label, hint }: FieldProps): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame name={name} hint={hint}>
      <ListCard tone={fieldState.invalid ? 'overText' : undefined}>
        <ToggleRow
          kind="checkbox"
          title={label}
          checked={Boolean(field.value)}
          onChange={field.onChange}
        />
      </ListCard>
    </FieldFrame>
  );
}
