import { FIELD_RADIUS, MAIN_ACTION_HEIGHT } from '../contexts/theme/tokens';
import { useTheme } from './useTheme';

interface InputBox {
  minHeight: number;
  borderRadius: number;
  borderWidth: number;
  borderColor: string;
  backgroundColor: string;
}

/** The outlined box that text and date inputs share. */
export function useInputBox(hasError: boolean): InputBox {
  const { colors } = useTheme();
  return {
    minHeight: MAIN_ACTION_HEIGHT,
    borderRadius: FIELD_RADIUS,
    borderWidth: 1,
    borderColor: hasError ? colors.danger : colors.muted,
    backgroundColor: colors.surface,
  };
}
