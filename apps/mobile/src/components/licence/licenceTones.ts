import type { ColorName } from '../../contexts/theme/ThemeContext';
import type { LicenceState } from '../../hooks/useLicenceState';

export const LICENCE_TONES: Record<LicenceState, ColorName> = {
  pending: 'warning',
  approved: 'good',
  expiring: 'warning',
  rejected: 'danger',
  expired: 'danger',
};
