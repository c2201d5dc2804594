import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Clocks } from '../../../domain/hours/clocks';
import { AppText, Note } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Layout';
import { SPACE } from '../../../shared/constants/tokens';
import { useHeadline } from '../hooks/useHeadline';
import { URGENCY_LOOK } from '../utils/urgencyLook';
import { CardButton } from './CardButton';

export function Headline({ clocks }: { clocks: Clocks }): ReactElement {
  const { title, spokenTitle, detail, progress } = useHeadline(clocks);
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const look = URGENCY_LOOK[clocks.canDrive.urgency];
  return (
    <Card featured tone={look.border} style={styles.headline} testID="headline">
      <Row>
        {look.icon && <Icon name={look.icon} color={look.text} />}
        <AppText
          role="heading"
          aria-label={spokenTitle}
          variant="figure"
          color={look.text}
          room="fixed"
          fill
        >
          {title}
        </AppText>
        <Row gap="none">
          <Icon name="map-marker-distance" size={20} color="accentText" />
          <Icon name="chevron-right" size={14} color="accentText" />
        </Row>
      </Row>
      <Note room="tight">{detail}</Note>
      {progress.map(line => (
        <AppText key={line} variant="caption" color="accentText" room="tight">
          {line}
        </AppText>
      ))}
      <CardButton label={t('plan.title')} onPress={() => navigate('Plan')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: {
    gap: 0,
    overflow: 'hidden',
    paddingHorizontal: 12,
    paddingVertical: SPACE.xs,
  },
});
