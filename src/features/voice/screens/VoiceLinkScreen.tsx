import { useEffect } from 'react';
import type { RouteProps } from '../../../shared/constants/routes';
import { useStores } from '../../../store/hooks';

/** Each link arrives with its own params, and history hands back the same ones. */
const actedOn = new WeakSet<object>();

/** Where `app://log` lands. It shows nothing: it steps back and acts on the link, once. */
export function VoiceLinkScreen({
  route: { params },
  navigation,
}: RouteProps<'VoiceLink'>): null {
  const { voice } = useStores();
  useEffect(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    if (!actedOn.has(params)) {
      actedOn.add(params);
      voice.receive(`app://log?action=${params.action}`);
    }
  });
  return null;
}
