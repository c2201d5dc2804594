import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { useAccount } from '../../../store/hooks';

/** Comes back to a code that was still awaited when the app was closed. */
export function ResumeSignIn(): null {
  const navigation = useNavigation();
  const [startedAt] = useState(useServices().clock.now);
  const isLeftOver = useAccount(
    ({ awaited }) => !!awaited && awaited.sentAt < startedAt,
  );
  useEffect(
    () => (isLeftOver ? navigation.navigate('Account') : undefined),
    [isLeftOver, navigation],
  );
  return null;
}
