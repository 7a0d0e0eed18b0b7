import type { ReactNode } from 'react';
import type { Cause } from '../../contexts/query/refusalCauses';
import { useRefusal } from '../../hooks/useRefusal';
import { Notice } from './Notice';

/** Why an action failed, for as long as that still holds. */
export function Refusal({ error, cause }: { error: Error | null; cause?: Cause }): ReactNode {
  const refusal = useRefusal(error, cause);
  return refusal && <Notice message={refusal.message} />;
}
