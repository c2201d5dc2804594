import { useTranslation } from 'react-i18next';
import type { DayPage } from '../../../domain/day/dayPage';
import { hasRecord } from '../../../domain/day/pageFacts';
import { useServices } from '../../../services/ServicesContext';
import { useAttempt } from '../../../shared/hooks/useAttempt';
import { useConfirmLoss } from '../../../shared/hooks/useConfirmLoss';
import { useShareExport } from '../../../shared/hooks/useShareExport';
import { useLogbook, useStores } from '../../../store/hooks';
import {
  makePdfs,
  requestedPages,
  type ExportRequest,
} from '../utils/exportFiles';

interface LogSharing {
  progress: number | null;
  /** `toOffice` marks the days as sent once the share sheet has taken the files. */
  share(
    make: typeof makePdfs,
    request: ExportRequest,
    toOffice?: boolean,
  ): void;
  /** For days that reached the office some other way. */
  markAsSent(request: ExportRequest): void;
}

export function useShareLogs(): LogSharing {
  const { t } = useTranslation();
  const { query, actions, feedback } = useStores();
  const deps = { ...useServices(), query };
  const { showToast } = feedback.getState();
  const [attempt, confirmLoss] = [useAttempt(), useConfirmLoss()];
  const noOffice = useLogbook(state => state.preferences.noOffice);
  const { progress, share } = useShareExport(t('export.shareTitle'));

  async function mark(
    pages: DayPage[],
    message: 'office.shared' | 'office.marked',
  ): Promise<void> {
    showToast({
      message: t(message, { count: await actions.markSent(pages) }),
    });
  }

  function offerToMark(pages: DayPage[]): void {
    if (
      !noOffice &&
      pages.some(page => !page.isSent && page.signedAt !== null)
    ) {
      showToast({
        message: t('office.wasItSent'),
        action: {
          label: t('common.yes'),
          run: () => attempt(() => mark(pages, 'office.marked')),
        },
      });
    }
  }

  const pagesOf = async (request: ExportRequest): Promise<DayPage[]> =>
    (await requestedPages(query, request)).filter(hasRecord);

  return {
    progress,
    share(make, request, toOffice) {
      // Only the pages themselves are the record that the office is owed.
      const isRecord = make === makePdfs && request.summary !== 'alone';
      let pages: DayPage[] = [];
      share(
        async onProgress => {
          pages = isRecord ? await pagesOf(request) : [];
          return make(deps, request, onProgress);
        },
        () =>
          toOffice && isRecord
            ? mark(pages, 'office.shared')
            : offerToMark(pages),
      );
    },
    markAsSent: request =>
      attempt(async () => {
        const pages = await pagesOf(request);
        const question = {
          title: t('office.markTitle', { count: pages.length }),
          message: t('office.markMessage'),
          confirmLabel: t('office.mark'),
        };
        return (await confirmLoss(question)) && mark(pages, 'office.marked');
      }),
  };
}
