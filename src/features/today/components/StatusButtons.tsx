import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import { dutyFields, type Duty } from '../../../domain/duty';
import { chunk } from '../../../domain/lists';
import { STATUSES, type DutyEntry } from '../../../domain/records';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Column, Row } from '../../../shared/components/Layout';
import { Tappable } from '../../../shared/components/Tappable';
import { DUTY_LOOK } from '../../../shared/constants/dutyLook';
import {
  RADIUS,
  SPACE,
  TARGET,
  tint,
  type ColorName,
} from '../../../shared/constants/tokens';
import { useColors } from '../../../shared/hooks/useColors';
import { useDriver } from '../../../store/hooks';

/** From this height up, a phone has room for the buttons in two rows. */
const TALL_PHONE = 740;

interface DutyButtonProps {
  duty: Duty;
  active: boolean;
  onPress(): void;
}

function useDutyPaint({ duty, active }: DutyButtonProps): {
  ink: ColorName;
  surface: ViewStyle;
} {
  const { color } = DUTY_LOOK[duty];
  const paint = useColors()[color];
  return {
    ink: active ? 'onDutyColor' : color,
    surface: {
      borderColor: paint,
      backgroundColor: active ? paint : tint(paint),
    },
  };
}

function StatusButton({
  tall,
  ...props
}: DutyButtonProps & { tall: boolean }): ReactElement {
  const { t } = useTranslation();
  const { ink, surface } = useDutyPaint(props);
  const name = t(`duty.${props.duty}`);
  return (
    <Tappable
      aria-label={props.active ? t('today.currentStatus', { name }) : name}
      onPress={props.onPress}
      style={[styles.button, styles.status, tall && styles.tall, surface]}
    >
      <Icon
        name={DUTY_LOOK[props.duty].icon}
        size={tall ? 36 : 30}
        color={ink}
      />
      <AppText
        variant={tall ? 'title' : 'smallStrong'}
        color={ink}
        room={tall ? 'tight' : 'fixed'}
        centered
      >
        {name}
      </AppText>
    </Tappable>
  );
}

function SpecialToggle({
  named,
  ...props
}: DutyButtonProps & { named: boolean }): ReactElement {
  const { t } = useTranslation();
  const { ink, surface } = useDutyPaint(props);
  const name = t(`duty.${props.duty}`);
  return (
    <Tappable
      role="switch"
      aria-checked={props.active}
      aria-label={`${props.duty}, ${name}`}
      onPress={props.onPress}
      style={[styles.button, styles.special, surface]}
    >
      <AppText variant="title" color={ink} room="fixed">
        {props.duty}
      </AppText>
      <AppText variant="caption" color={ink} room="fixed" fill>
        {named && name}
      </AppText>
      <Icon
        name={props.active ? 'toggle-switch' : 'toggle-switch-off-outline'}
        size={28}
        color={ink}
      />
    </Tappable>
  );
}

export function StatusButtons({
  current,
  onChoose,
}: {
  current?: DutyEntry;
  onChoose(duty: Duty): void;
}): ReactElement {
  const tall = useWindowDimensions().height >= TALL_PHONE;
  const specials: Duty[] =
    useDriver().profile.farmWork || current?.special === 'AG'
      ? ['PC', 'YM', 'AG']
      : ['PC', 'YM'];
  const gap = tall ? 'sm' : 'xs';
  return (
    <Column gap="sm">
      {chunk(STATUSES, tall ? 2 : 4).map(row => (
        <Row key={row[0]} gap={gap} align="stretch">
          {row.map(status => (
            <StatusButton
              key={status}
              duty={status}
              tall={tall}
              active={current?.status === status}
              onPress={() => onChoose(status)}
            />
          ))}
        </Row>
      ))}
      <Row gap={gap} align="stretch">
        {specials.map(special => {
          const active = current?.special === special;
          const next = active ? dutyFields(special).status : special;
          return (
            <SpecialToggle
              key={special}
              duty={special}
              named={specials.length < 3}
              active={active}
              onPress={() => onChoose(next)}
            />
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  status: { minHeight: TARGET.status + SPACE.xs, gap: 2 },
  tall: { minHeight: TARGET.status + SPACE.md },
  special: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.sm },
});
