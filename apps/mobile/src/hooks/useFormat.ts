import { useMemo } from 'react';
import { createFormats, type Formats } from '../contexts/language/formats';
import { useLanguage } from './useLanguage';

export function useFormat(): Formats {
  const { locale } = useLanguage();
  return useMemo(() => createFormats(locale), [locale]);
}
