import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, type Notice } from '../../../shared/components/Banner';
import { Chip } from '../../../shared/components/Chip';
import { Column, Row } from '../../../shared/components/Layout';
import { Sheet } from '../../../shared/components/Sheet';

const MOST_URGENT_FIRST: Notice['tone'][] = [
  'danger',
  'warning',
  'info',
  'good',
];
const rankOf = ({ tone = 'info' }: Notice): number =>
  MOST_URGENT_FIRST.indexOf(tone);

/** The most urgent notice, with the others behind a count. Of equals, the first given leads. */
export function NoticeStack({
  notices,
}: {
  notices: (Notice | null)[];
}): ReactElement | null {
  const { t } = useTranslation();
  const [showingAll, setShowingAll] = useState(false);
  const all = notices
    .flatMap(notice => notice ?? [])
    .sort((a, b) => rankOf(a) - rankOf(b));
  const close = (): void => setShowingAll(false);
  const closingFirst = (action: Notice['action']): Notice['action'] =>
    action && {
      label: action.label,
      onPress() {
        close();
        action.onPress();
      },
    };
  if (!all[0]) {
    return null;
  }
  return (
    <Row gap="xs" testID="notices">
      <Column fill>
        <Banner {...all[0]} />
      </Column>
      {all.length > 1 && (
        <Chip
          label={`+${all.length - 1}`}
          spokenLabel={t('notices.more', { count: all.length - 1 })}
          onPress={() => setShowingAll(true)}
        />
      )}
      {showingAll && (
        <Sheet title={t('notices.title')} onClose={close}>
          {all.map(notice => (
            <Banner
              key={notice.message}
              {...notice}
              action={closingFirst(notice.action)}
              otherAction={closingFirst(notice.otherAction)}
            />
          ))}
        </Sheet>
      )}
    </Row>
  );
}
