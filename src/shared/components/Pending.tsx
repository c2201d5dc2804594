import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useActions } from '../../store/hooks';
import type { Query } from '../../store/useQuery';
import { SPACE } from '../constants/tokens';
import { useColors } from '../hooks/useColors';
import { useSkipUnreadable } from '../hooks/useSkipUnreadable';
import { Button } from './Button';
import { CenteredMessage } from './CenteredMessage';
import { Screen } from './Screen';

interface PendingProps {
  query: Pick<Query<unknown>, 'failed' | 'retry'>;
}

/** Shows only when a failed read came down to some rows. */
export function SkipUnreadableButton(): ReactElement | null {
  const { t } = useTranslation();
  const skip = useSkipUnreadable();
  return useActions().hasUnreadableRows() ? (
    <Button kind="secondary" label={t('skipRows.offer')} onPress={skip} />
  ) : null;
}

/** Stands where data will: a spinner, or the way to try again. */
export function Pending({ query }: PendingProps): ReactElement {
  const { t } = useTranslation();
  const { accentText } = useColors();
  if (!query.failed) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={accentText}
        style={styles.spinner}
      />
    );
  }
  return (
    <CenteredMessage
      icon="database-alert-outline"
      color="near"
      title={t('startup.readFailed.title')}
      message={t('startup.readFailed.message')}
    >
      <Button label={t('common.retry')} onPress={query.retry} />
      <SkipUnreadableButton />
    </CenteredMessage>
  );
}

export function PendingScreen({
  title,
  query,
}: PendingProps & { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <Pending query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACE.xl },
});
