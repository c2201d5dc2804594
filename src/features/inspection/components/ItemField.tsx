import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { splitList } from '../../../domain/input/text';
import { TRAILER_ITEMS, type ItemCode } from '../../../domain/report';
import { Pill } from '../../../shared/components/Chip';
import { ListRow } from '../../../shared/components/ListRow';
import { SPACE } from '../../../shared/constants/tokens';
import { ChipsField } from '../../../shared/forms/ChoiceFields';
import { TextField } from '../../../shared/forms/TextField';

export function ItemField({
  code,
  index,
  stillOpen,
}: {
  code: ItemCode;
  index: number;
  /** Whether an earlier defect of this item is open. A tap then reports another. */
  stillOpen: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ name: `items.${index}.defect` });
  const name = t(`inspection.items.${code}`);
  const trailers = splitList(useWatch({ name: 'trailer' }));
  const otherwise = stillOpen ? 'inspection.stillOpen' : 'inspection.noDefect';
  const condition = t(field.value ? 'inspection.defect' : otherwise);
  return (
    <>
      <ListRow
        role="switch"
        aria-checked={field.value}
        aria-label={`${name}: ${condition}`}
        title={name}
        onPress={() => field.onChange(!field.value)}
        trailing={
          field.value || stillOpen ? (
            <Pill icon="alert-octagon" color="overText" label={condition} />
          ) : (
            <Pill icon="check" color="fine" label={condition} />
          )
        }
      />
      {field.value && (
        <View style={styles.note}>
          <TextField
            name={`items.${index}.note`}
            label={t('inspection.whatIsWrong')}
            hint={stillOpen ? t('inspection.onlyNew') : undefined}
            autoFocus
          />
          {trailers.length > 0 && TRAILER_ITEMS.includes(code) && (
            <ChipsField
              name={`items.${index}.onTrailer`}
              label={t('inspection.where')}
              choices={[
                { value: '', label: t('details.trucks') },
                ...trailers.map(trailer => ({
                  value: trailer,
                  label: t('inspection.trailerNamed', { trailer }),
                })),
              ]}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
});
