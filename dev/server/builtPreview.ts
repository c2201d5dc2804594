import { closePrinter, printer } from './printer';

/** Builds the browser app for production and serves it on a free loopback port. */
export async function startBuiltPreview(): Promise<{
  url: string;
  stop(): Promise<void>;
}> {
  const { build, preview } = await import('vite');
  await build({ logLevel: 'error' });
  const server = await preview({ plugins: [printer], preview: { port: 0 } });
  return {
    url: server.resolvedUrls!.local[0]!,
    async stop() {
      await closePrinter();
      await server.close();
    },
  };
}
