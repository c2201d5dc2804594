import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../../shared/components/Button';
import { CenteredMessage } from '../../../shared/components/CenteredMessage';
import { SPACE } from '../../../shared/constants/tokens';
import { themedStyles } from '../../../shared/hooks/useColors';

function Crashed({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <CenteredMessage
        icon="alert-circle-outline"
        color="near"
        title={t('startup.crashed.title')}
        message={t('startup.crashed.message')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </CenteredMessage>
    </SafeAreaView>
  );
}

export class CrashBoundary extends Component<
  PropsWithChildren,
  { crashed: boolean }
> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <Crashed onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    page: { flex: 1, padding: SPACE.md, backgroundColor: colors.page },
  }),
);
