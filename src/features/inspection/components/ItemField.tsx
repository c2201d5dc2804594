import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ItemCode } from '../../../domain/report';
import { Pill } from '../../../shared/components/Chip';
import { ListRow } from '../../../shared/components/ListRow';
import { SPACE } from '../../../shared/constants/tokens';
import { TextField } from '../../../shared/forms/TextField';

export function ItemField({
  code,
  index,
}: {
  code: ItemCode;
  index: number;
}): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ name: `items.${index}.defect` });
  const name = t(`inspection.items.${code}`);
  const condition = t(
    field.value ? 'inspection.defect' : 'inspection.noDefect',
  );
  return (
    <>
      <ListRow
        role="switch"
        aria-checked={field.value}
        aria-label={`${name}: ${condition}`}
        title={name}
        onPress={() => field.onChange(!field.value)}
        trailing={
          field.value ? (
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
            autoFocus
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
});
