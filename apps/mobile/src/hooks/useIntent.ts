import { useState } from 'react';
import { Intent } from '../contexts/api/intent';

/** Pass it to `api.call`, so that trying again after a lost answer cannot act twice. */
export function useIntent(): Intent {
  const [intent] = useState(() => new Intent());
  return intent;
}
