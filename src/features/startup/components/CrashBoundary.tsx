import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { CenteredMessage } from '../../../shared/components/CenteredMessage';
import { StartupPage } from './StartupPage';

function Crashed({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StartupPage>
      <CenteredMessage
        icon="alert-circle-outline"
        color="near"
        title={t('startup.crashed.title')}
        message={t('startup.crashed.message')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </CenteredMessage>
    </StartupPage>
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
