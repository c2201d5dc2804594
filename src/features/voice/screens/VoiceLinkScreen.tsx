import { useEffect } from 'react';
import type { RouteProps } from '../../../shared/constants/routes';
import { useVoiceCommand } from '../hooks/useVoiceCommand';

/** Each link arrives with its own params, and history hands back the same ones. */
const actedOn = new WeakSet<object>();

/** Where `app://log` lands. It shows nothing: it steps back and acts on the link, once. */
export function VoiceLinkScreen({
  route: { params },
  navigation,
}: RouteProps<'VoiceLink'>): null {
  const command = useVoiceCommand();
  useEffect(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    if (!actedOn.has(params)) {
      actedOn.add(params);
      void command(params.action);
    }
  });
  return null;
}
