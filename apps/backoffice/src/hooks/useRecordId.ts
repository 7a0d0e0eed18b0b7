import { useParams } from 'react-router';

export function useRecordId(): string {
  return useParams().id ?? '';
}
