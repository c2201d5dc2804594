import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { documentOf } from '../../../documents/document';
import type { Html } from '../../../documents/html';
import type { DateRange } from '../../../domain/time';
import { useServices } from '../../../services/ServicesContext';
import { Column } from '../../../shared/components/Layout';
import { Pending } from '../../../shared/components/Pending';
import { logRange, type LogRange } from '../../../store/queries/dayQueries';
import { useQuery } from '../../../store/useQuery';

interface LogPreviewProps extends DateRange {
  arrange(range: LogRange): Html[];
}

/** The printed sheets of some days, on screen. */
export function LogPreview({
  first,
  last,
  arrange,
}: LogPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { DocumentPreview } = useServices().views;
  const query = useQuery(logRange, first, last);
  const pages = query.data;
  const label = t('export.preview');
  const document = useMemo(
    () => pages && documentOf(label, arrange(pages)),
    [arrange, label, pages],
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
