import { pino, type Logger } from 'pino';
import { driverError } from './database/errors';

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { err: describeError } });
}

/** Query parameters and a constraint's `detail` can hold personal data, so neither is logged. */
function describeError(error: unknown): object {
  const { code, constraint, message } = driverError(error);
  const frames =
    error instanceof Error
      ? error.stack?.split('\n').filter((line) => line.startsWith('    at '))
      : [];
  return { message, code, constraint, stack: frames?.join('\n') };
}
