import Config from 'react-native-config';
import type { Services } from '../services';

interface BuildSettings {
  /** Null unless it is HTTPS, so that no token travels in the clear. */
  apiUrl: string | null;
  prices: Services['prices'];
}

const NO_PRICE = '—';

/** What `.env` held when the app was built. */
export function readBuildSettings(): BuildSettings {
  const address = Config.API_URL?.trim() ?? '';
  return {
    apiUrl: /^https:\/\/\S+$/i.test(address) ? address : null,
    prices: {
      monthly: Config.PRICE_MONTHLY?.trim() || NO_PRICE,
      annual: Config.PRICE_ANNUAL?.trim() || NO_PRICE,
    },
  };
}
