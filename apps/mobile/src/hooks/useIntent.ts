import { Intent } from '@scooter/core/client';
import { useState } from 'react';

/** Pass it to `api.call`, so that trying again after a lost answer cannot act twice. */
export function useIntent(): Intent {
  const [intent] = useState(() => new Intent());
  return intent;
}
