import type { Licence } from '@scooter/core/api';
import type { ColorName } from '../../contexts/theme/ThemeContext';

export const LICENCE_TONES: Record<Licence['status'], ColorName> = {
  pending: 'warning',
  approved: 'good',
  rejected: 'danger',
  expired: 'danger',
};
