import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, tint, type ColorName } from '../constants/tokens';
import { themedStyles, useColors } from '../hooks/useColors';
import { Note } from './AppText';
import { Column } from './Layout';

export function ProgressPill({
  fraction,
  color = 'accentText',
}: {
  fraction: number;
  color?: ColorName;
}): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.bar,
          { width: `${Math.min(1, fraction) * 100}%`, backgroundColor },
        ]}
      />
    </View>
  );
}

/** How far a long job has come. */
export function JobProgress({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Note centered>{`${label} ${percent}%`}</Note>
      <ProgressPill fraction={fraction} />
    </Column>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    track: {
      alignSelf: 'stretch',
      height: 6,
      borderRadius: RADIUS.small,
      overflow: 'hidden',
      backgroundColor: tint(colors.text),
    },
    bar: { height: '100%', borderRadius: RADIUS.small },
  }),
);
