import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';

/** A preference that outlives the app: undefined while it is being read, null if never set. */
export function useStoredText(key: string): [string | null | undefined, (text: string) => void] {
  const [text, setText] = useState<string | null>();

  useEffect(() => {
    AsyncStorage.getItem(key).then(setText, () => setText(null));
  }, [key]);

  const store = useCallback(
    (next: string) => {
      setText(next);
      void AsyncStorage.setItem(key, next);
    },
    [key],
  );

  return [text, store];
}
