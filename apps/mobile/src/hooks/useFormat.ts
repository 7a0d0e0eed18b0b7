import { formatsFor, type Formats } from '../contexts/language/formats';
import { useLanguage } from './useLanguage';

export function useFormat(): Formats {
  return formatsFor(useLanguage().locale);
}
