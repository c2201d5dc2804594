import { startDevServer } from '../../../dev/backend/devServer';
import { startBuiltPreview } from '../../../dev/server/builtPreview';
import { createThrowawayDatabase } from '../../backend/throwawayDatabase';

/** Starts the real sign-in server and the built app, unless PREVIEW_URL names a running one. */
export default async function startServers() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const database = await createThrowawayDatabase();
  const backend = await startDevServer({ databaseUrl: database.url, port: 0 });
  process.env.VITE_SIGN_IN_SERVER = backend.url;
  const preview = await startBuiltPreview();
  process.env.PREVIEW_URL = preview.url;
  return async () => {
    await preview.stop();
    await backend.stop();
    await database.drop();
  };
}
