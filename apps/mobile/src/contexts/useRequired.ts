import { use, type Context } from 'react';

/** Reads a context that has no sensible default. */
export function useRequired<Value>(context: Context<Value | undefined>): Value {
  const value = use(context);
  if (value === undefined) throw new Error('A provider is missing above this component');
  return value;
}
