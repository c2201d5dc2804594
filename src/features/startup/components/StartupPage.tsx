import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACE } from '../../../shared/constants/tokens';
import { themedStyles } from '../../../shared/hooks/useColors';

/** A page for when navigation isn't there to draw one. */
export function StartupPage({ children }: PropsWithChildren): ReactElement {
  return <SafeAreaView style={useStyles().page}>{children}</SafeAreaView>;
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    page: { flex: 1, padding: SPACE.md, backgroundColor: colors.page },
  }),
);
