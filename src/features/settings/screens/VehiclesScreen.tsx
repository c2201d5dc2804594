import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy } from '../../../domain/lists';
import { Note } from '../../../shared/components/AppText';
import { Button, IconButton } from '../../../shared/components/Button';
import { ListCard, Section } from '../../../shared/components/Card';
import { CenteredMessage } from '../../../shared/components/CenteredMessage';
import { Column, Row } from '../../../shared/components/Layout';
import { ListRow, ToggleRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { useAttempt } from '../../../shared/hooks/useAttempt';
import type { RouteProps } from '../../../shared/constants/routes';
import { useActions, useDriver } from '../../../store/hooks';

export function VehiclesScreen({
  navigation,
}: RouteProps<'Vehicles'>): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { chooseVehicle } = useActions();
  const { vehicles, currentVehicleId } = useDriver();
  const byArchived = groupBy(vehicles, ({ archived }) => archived);
  const edit = (id?: string): void =>
    navigation.navigate('EditVehicle', { id });

  return (
    <Screen
      title={t('vehicles.title')}
      footer={<Button icon="plus" label={t('vehicles.add')} onPress={edit} />}
    >
      {vehicles.length === 0 && (
        <CenteredMessage
          icon="truck-outline"
          title={t('vehicles.emptyTitle')}
          message={t('vehicles.emptyMessage')}
        />
      )}
      {byArchived.has(false) && (
        <Section title={t('vehicles.current')}>
          <ListCard>
            {byArchived.get(false)?.map(({ id, unit, plate }) => (
              <Row key={id} gap="none">
                <Column fill>
                  <ToggleRow
                    kind="radio"
                    icon="truck-outline"
                    title={t('vehicles.unitNamed', { unit })}
                    detail={plate}
                    checked={id === currentVehicleId}
                    onChange={() => attempt(() => chooseVehicle(id))}
                  />
                </Column>
                <IconButton
                  icon="pencil-outline"
                  label={t('vehicles.editNamed', { unit })}
                  onPress={() => edit(id)}
                />
              </Row>
            ))}
          </ListCard>
          <Note>{t('vehicles.currentHint')}</Note>
        </Section>
      )}
      {byArchived.has(true) && (
        <Section title={t('vehicles.archived')}>
          <ListCard>
            {byArchived.get(true)?.map(({ id, unit, plate }) => (
              <ListRow
                key={id}
                icon="archive-outline"
                color="secondary"
                title={t('vehicles.unitNamed', { unit })}
                detail={plate}
                onPress={() => edit(id)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
