import { useState } from 'react';

/** A filter copied to the address, so that Back and a shared link both keep it. Empty means none. */
export function useFilter(name: string): [string, (value: string) => void] {
  const [value, setValue] = useState(() => new URLSearchParams(location.search).get(name) ?? '');

  function change(next: string): void {
    const address = new URL(location.href);
    if (next) address.searchParams.set(name, next);
    else address.searchParams.delete(name);
    // Through the router, a search that settles just after a click on a row would cancel the click.
    history.replaceState(history.state, '', address);
    setValue(next);
  }

  return [value, change];
}

/** A filter that is one of a table's keys. Anything else in the address counts as none. */
export function useChoiceFilter<Key extends string>(
  name: string,
  choices: Record<Key, unknown>,
): [Key | undefined, (value: string) => void] {
  const [value, setValue] = useFilter(name);
  return [Object.hasOwn(choices, value) ? (value as Key) : undefined, setValue];
}
