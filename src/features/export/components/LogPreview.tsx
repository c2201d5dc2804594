import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignedSheet } from '../../../domain/day/daySheet';
import { Column } from '../../../shared/components/Layout';
import { Pending } from '../../../shared/components/Pending';
import { documentOf } from '../../../shared/documents/document';
import type { Html } from '../../../shared/documents/html';
import { useServices } from '../../../shared/services/ServicesContext';
import { signedSheets } from '../../../store/queries/dayQueries';
import { useQuery } from '../../../store/useQuery';
import type { DateRange } from '../utils/exportFiles';

interface LogPreviewProps extends DateRange {
  arrange(sheets: SignedSheet[]): Html[];
}

/** The printed sheets of some days, on screen. */
export function LogPreview({
  first,
  last,
  arrange,
}: LogPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { DocumentPreview } = useServices().views;
  const query = useQuery(signedSheets, first, last);
  const sheets = query.data;
  const label = t('export.preview');
  const document = useMemo(
    () => sheets && documentOf(label, arrange(sheets)),
    [arrange, label, sheets],
  );
  return (
    <Column fill>
      {document ? (
        <DocumentPreview html={document} label={label} />
      ) : (
        <Pending query={query} />
      )}
    </Column>
  );
}
