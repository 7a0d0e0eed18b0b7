import { FinishContext, type Finishes } from '../contexts/outbox/FinishContext';
import { useRequired } from '../contexts/useRequired';

export function useFinishes(): Finishes {
  return useRequired(FinishContext);
}
