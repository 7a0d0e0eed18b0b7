import { useParams, useSearchParams } from 'react-router';

export function useRecordId(): string {
  return useParams().id ?? '';
}

/** A filter kept in the address, so that Back and a shared link both keep it. Empty means none. */
export function useFilter(name: string): [string, (value: string) => void] {
  const [params, setParams] = useSearchParams();

  function setValue(value: string): void {
    const next = new URLSearchParams(location.search);
    if (value) next.set(name, value);
    else next.delete(name);
    setParams(next, { replace: true, preventScrollReset: true });
  }

  return [params.get(name) ?? '', setValue];
}

/** A filter that is one of a table's keys. Anything else in the address counts as none. */
export function useChoiceFilter<Key extends string>(
  name: string,
  choices: Record<Key, unknown>,
): [Key | undefined, (value: string) => void] {
  const [value, setValue] = useFilter(name);
  return [Object.hasOwn(choices, value) ? (value as Key) : undefined, setValue];
}
