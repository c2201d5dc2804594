import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { useCardSurface } from '../../../shared/components/Card';
import { DayGraph } from '../../../shared/components/DayGraph';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Layout';
import { Tappable } from '../../../shared/components/Tappable';
import { SPACE } from '../../../shared/constants/tokens';
import { useTodayPage } from '../../../shared/hooks/useDay';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useToday } from '../../../store/hooks';
import { TripSheet } from '../../trip';

function Link({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
}): ReactElement {
  return (
    <Tappable onPress={onPress} style={[useCardSurface(), styles.link]}>
      <Icon name={icon} size={22} color="accentText" />
      <AppText variant="caption" room="fixed" centered>
        {label}
      </AppText>
    </Tappable>
  );
}

export function DayLinks(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const date = useToday();
  const [changingTrip, setChangingTrip] = useState(false);
  return (
    <Row gap="xs" align="stretch">
      {changingTrip && <TripSheet onClose={() => setChangingTrip(false)} />}
      <Link
        icon="truck-outline"
        label={t('trip.title')}
        onPress={() => setChangingTrip(true)}
      />
      <Link
        icon="chart-timeline"
        label={t('today.timeline')}
        onPress={() => navigate('Timeline', { date })}
      />
      <Link
        icon="draw-pen"
        label={t('certify.title')}
        onPress={() => navigate('SignDay', { date })}
      />
      <Link
        icon="clipboard-check-outline"
        label={t('today.inspect')}
        onPress={() => navigate('Home', { screen: 'Inspection' })}
      />
      <Link
        icon="file-export-outline"
        label={t('export.title')}
        onPress={() => navigate('Export')}
      />
    </Row>
  );
}

export function TodayGraph(): ReactElement {
  const format = useFormat();
  const { navigate } = useNavigation();
  const page = useTodayPage();
  const { date } = page;
  return (
    <Tappable
      onPress={() => navigate('Timeline', { date })}
      style={[useCardSurface(), styles.graph]}
    >
      <AppText variant="label" color="secondary" room="tight">
        {format.date(date)}
      </AppText>
      <DayGraph page={page} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    alignItems: 'center',
    minHeight: 54,
    paddingVertical: SPACE.xs,
  },
  graph: { gap: SPACE.xs, padding: SPACE.sm },
});
