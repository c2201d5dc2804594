import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ROADSIDE_DAYS } from '../../../domain/hours/ruleBooks';
import { useServices } from '../../../services/ServicesContext';
import { Column } from '../../../shared/components/Layout';
import { Pending } from '../../../shared/components/Pending';
import type { OpenLogbook } from '../../../store/queries/readLog';
import { useQuery } from '../../../store/useQuery';
import {
  logDocument,
  printableParts,
  type ExportRequest,
} from '../utils/exportFiles';

function previewDocument(
  logbook: OpenLogbook,
  requestText: string,
): Promise<string> {
  return logDocument(
    logbook,
    printableParts(JSON.parse(requestText) as ExportRequest)[0]!,
    ROADSIDE_DAYS,
  );
}

/** The first printed sheets of an export, on screen. */
export function LogPreview({
  request,
}: {
  request: ExportRequest;
}): ReactElement {
  const { t } = useTranslation();
  const { DocumentPreview } = useServices().views;
  const query = useQuery(previewDocument, JSON.stringify(request));
  return (
    <Column fill>
      {query.data ? (
        <DocumentPreview html={query.data} label={t('export.preview')} />
      ) : (
        <Pending query={query} />
      )}
    </Column>
  );
}
