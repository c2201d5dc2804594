import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Clocks } from '../../../domain/hours/clocks';
import { AppText, Note } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Layout';
import { SPACE } from '../../../shared/constants/tokens';
import { useHeadline } from '../hooks/useHeadline';
import { URGENCY_LOOK } from '../utils/urgencyLook';

export function Headline({ clocks }: { clocks: Clocks }): ReactElement {
  const { title, spokenTitle, detail, progress } = useHeadline(clocks);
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
      </Row>
      <Note room="tight">{detail}</Note>
      {progress.map(line => (
        <AppText key={line} variant="caption" color="accentText" room="tight">
          {line}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 0, paddingHorizontal: 12, paddingVertical: SPACE.xs },
});
