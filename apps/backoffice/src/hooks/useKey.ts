import { useHotkeys } from '@mantine/hooks';

/**
 * A shortcut for the page. It rests while someone types or a dialog is open, and a key that is
 * held down counts once, so that it cannot run through a queue.
 */
export function useKey(key: string | undefined, onPress: () => void): void {
  function handle(event: KeyboardEvent): void {
    if (event.repeat || document.querySelector('[aria-modal="true"]')) return;
    event.preventDefault();
    onPress();
  }
  useHotkeys(key ? [[key, handle, { preventDefault: false }]] : []);
}
