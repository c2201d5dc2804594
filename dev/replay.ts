import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { replayInputSchema, replayLog } from './replayLog';

try {
  const [file] = process.argv.slice(2);
  if (!file) {
    throw new Error('Usage: npm run -s replay -- FILE');
  }
  const text = new TextDecoder().decode(readFileSync(file));
  const logs = replayInputSchema.parse(JSON.parse(text));
  console.log(JSON.stringify(logs.map(replayLog), null, 2));
} catch (error) {
  console.error(
    error instanceof z.ZodError
      ? z.prettifyError(error)
      : (error as Error).message,
  );
  process.exitCode = 1;
}
