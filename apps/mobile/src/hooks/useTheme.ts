import { use } from 'react';
import { ThemeContext, type Theme } from '../contexts/theme/ThemeContext';

export function useTheme(): Theme {
  return use(ThemeContext);
}
