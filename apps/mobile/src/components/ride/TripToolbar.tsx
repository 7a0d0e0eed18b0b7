import { faBars } from '@fortawesome/free-solid-svg-icons/faBars';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { IconButton } from '../ui/IconButton';

interface TripToolbarProps {
  onMenu: () => void;
  /** Stands across from the menu. */
  children?: ReactNode;
}

export function TripToolbar({ onMenu, children }: TripToolbarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      <IconButton floating icon={faBars} label={t('map.menu')} onPress={onMenu} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
