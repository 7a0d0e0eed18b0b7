import { LanguageContext, type LanguageChoice } from '../contexts/language/LanguageContext';
import { useRequired } from '../contexts/useRequired';

export function useLanguage(): LanguageChoice {
  return useRequired(LanguageContext);
}
