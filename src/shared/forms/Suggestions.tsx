import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { placesLike, placesOf } from '../../domain/input/places';
import { unique } from '../../domain/lists';
import { useLogbook } from '../../store/hooks';
import { pastPlaces } from '../../store/queries/entryQueries';
import { useQuery } from '../../store/useQuery';
import { Chip, ChipStrip } from '../components/Chip';
import type { Choice } from './ChoiceFields';
import { LONGEST } from './schemas';

const PLACES_OFFERED = 6;
/** How far back typing searches. It is read only then, so that a plain change stays quick. */
const DAYS_SEARCHED = 120;

interface SuggestionsProps {
  name: string;
  onChoose?(): void;
}

/** Chips that fill a text field in one tap. */
export function Suggestions({
  name,
  choices,
  onChoose,
}: SuggestionsProps & { choices: Choice[] }): ReactElement | null {
  const { setValue, formState } = useFormContext();
  if (choices.length === 0) {
    return null;
  }
  function choose(value: string): void {
    setValue(name, value, {
      shouldDirty: true,
      shouldValidate: formState.isSubmitted,
    });
    onChoose?.();
  }
  return (
    <ChipStrip>
      {choices.map(({ value, label, icon }) => (
        <Chip
          key={value}
          label={label}
          icon={icon}
          onPress={() => choose(value)}
        />
      ))}
    </ChipStrip>
  );
}

/** The driver's own past places, narrowed as they type. `unsaved` are those elsewhere on the form. */
export function PlaceSuggestions({
  unsaved = [],
  ...field
}: SuggestionsProps & { unsaved?: string[] }): ReactElement {
  const recent = useLogbook(state => state.recent?.entries);
  const typed: string = useWatch({ name: field.name }) ?? '';
  const [prefilled] = useState(typed);
  const atHand = unique([...unsaved, ...placesOf(recent ?? [])]);
  const searching =
    typed.trim() !== '' && typed !== prefilled && !atHand.includes(typed);
  const older =
    useQuery(pastPlaces, recent && searching ? DAYS_SEARCHED : 0).data ?? [];
  const known = unique([...atHand, ...older]);
  const found = searching
    ? placesLike(typed.slice(0, LONGEST.place), known)
    : [];
  return (
    <Suggestions
      {...field}
      choices={(found.length > 0 ? found : atHand)
        .slice(0, PLACES_OFFERED)
        .map(value => ({
          value,
          label: value,
          icon: known.includes(value) ? 'history' : undefined,
        }))}
    />
  );
}
