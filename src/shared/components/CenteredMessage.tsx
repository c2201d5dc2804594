import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, type ColorName } from '../constants/tokens';
import { AppText } from './AppText';
import { IconDisc, type IconName } from './Icon';
import { Column } from './Layout';

interface CenteredMessageProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
}

/** An empty or failed state. The children are what to do next. */
export function CenteredMessage({
  icon,
  color,
  title,
  message,
  children,
}: PropsWithChildren<CenteredMessageProps>): ReactElement {
  return (
    <Column gap="md" style={styles.frame}>
      <Column gap="sm" style={styles.text}>
        <IconDisc name={icon} color={color} size={64} />
        <AppText role="heading" variant="title" centered>
          {title}
        </AppText>
        <AppText color="secondary" centered>
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'center', padding: SPACE.md },
  text: { alignItems: 'center' },
});
