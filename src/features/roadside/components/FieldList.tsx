import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Field } from '../../../documents/dayFields';
import { Card, Fact } from '../../../shared/components/Card';

/** Short values share a line. */
const LONGEST_HALF = 17;

export function FieldList({ fields }: { fields: Field[] }): ReactElement {
  return (
    <Card style={styles.list}>
      {fields.map(([label, value], index) => (
        <View
          key={index}
          style={
            value.length > LONGEST_HALF || label.length > 2 * LONGEST_HALF
              ? styles.whole
              : styles.half
          }
        >
          <Fact label={label} value={value} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', padding: 12 },
  half: { flexBasis: '45%', flexGrow: 1 },
  whole: { width: '100%' },
});
