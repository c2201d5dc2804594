import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CenteredMessage } from '../../../shared/components/CenteredMessage';
import { JobProgress } from '../../../shared/components/ProgressPill';
import { useLogbook } from '../../../store/hooks';
import { StartupPage } from '../components/StartupPage';

/** Shows nothing unless opening takes a while, as it does once after an upgrade. */
export function OpeningScreen(): ReactElement | null {
  const { t } = useTranslation();
  const fraction = useLogbook(state => state.indexing);
  return fraction === null ? null : (
    <StartupPage>
      <CenteredMessage
        icon="book-sync-outline"
        title={t('startup.indexing.title')}
        message={t('startup.indexing.message')}
      >
        <JobProgress
          label={t('startup.indexing.progress')}
          fraction={fraction}
        />
      </CenteredMessage>
    </StartupPage>
  );
}
