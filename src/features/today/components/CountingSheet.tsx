import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Clocks } from '../../../domain/hours/clocks';
import { CLAIM_KINDS, RULE_BOOKS } from '../../../domain/hours/ruleBooks';
import { lengthOf, type Span } from '../../../domain/hours/stretches';
import { verdictsOf } from '../../../domain/log';
import { addDays, formatDuration } from '../../../domain/time';
import { describePair } from '../../../i18n/describeHours';
import { AppText, Note } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Card, Fact } from '../../../shared/components/Card';
import { Sheet } from '../../../shared/components/Sheet';
import { useTodayPage } from '../../../shared/hooks/useDay';
import { useWhen } from '../../../shared/hooks/useFormat';
import { useReadNow, useRecentLog } from '../../../store/hooks';

/** Where Drive and Window count from, and what the window leaves out. */
export function CountingSheet({
  clocks,
  onClose,
}: {
  clocks: Clocks;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const when = useWhen();
  const now = useReadNow();
  const [log, page] = [useRecentLog(), useTodayPage()];
  const { count, rules } = clocks;
  const { windowCounts, sections } = RULE_BOOKS[rules.book];

  function leftOut(span: Span | null): string {
    if (!span) {
      return t(
        windowCounts === 'work' ? 'counting.allRest' : 'counting.nothing',
      );
    }
    return t('pairs.span', {
      length: formatDuration(lengthOf(span)),
      from: when(span.from),
      to: when(span.to),
    });
  }

  function openExceptions(): void {
    onClose();
    // A claim counts from its entry, so one made after the fact goes where the shift first ran over.
    const overrun = verdictsOf(log, [addDays(page.date, -1), page.date], now())
      .flatMap(({ violations }) => violations)
      .find(
        ({ rule, to }) =>
          (rule === 'drive11' || rule === 'window14') &&
          count &&
          to > count.from,
      );
    navigation.navigate('Exceptions', { at: overrun?.from ?? now() });
  }

  return (
    <Sheet title={t('counting.title')} onClose={onClose}>
      {count ? (
        <>
          <Card>
            <Fact label={t('counting.from')} value={when(count.from)} />
            <Note>
              {t(count.pair ? 'counting.fromPair' : 'counting.fromShift')}
            </Note>
            <Fact
              label={t('counting.leftOut')}
              value={leftOut(count.leftOut)}
            />
          </Card>
          {count.pair && (
            <Banner
              icon="bed-outline"
              message={describePair(page, count.pair, t)}
            />
          )}
          {CLAIM_KINDS.some(kind => sections[kind]) && (
            <Button
              kind="secondary"
              icon="gavel"
              label={t('claims.title')}
              onPress={openExceptions}
            />
          )}
        </>
      ) : (
        <AppText color="secondary">{t('counting.rested')}</AppText>
      )}
    </Sheet>
  );
}
