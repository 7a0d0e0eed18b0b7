import { faBars } from '@fortawesome/free-solid-svg-icons/faBars';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { HelpButton } from '../help/HelpButton';
import { IconButton } from '../ui/IconButton';

interface TripToolbarProps {
  onMenu: () => void;
  /** Stands between the menu and Help. */
  children?: ReactNode;
}

export function TripToolbar({ onMenu, children }: TripToolbarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      <IconButton floating icon={faBars} label={t('map.menu')} onPress={onMenu} />
      {children}
      <HelpButton floating />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
