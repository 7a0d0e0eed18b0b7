import { faBars } from '@fortawesome/free-solid-svg-icons/faBars';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cuts, space, TOUCH_TARGET } from '../../contexts/theme/tokens';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Plate } from '../ui/Plate';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface MapTopBarProps {
  cityName: string;
  onMenu: () => void;
  onCity: () => void;
}

export function MapTopBar({ cityName, onMenu, onCity }: MapTopBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton floating icon={faBars} label={t('map.menu')} onPress={onMenu} />
      <Touchable
        aria-label={t('map.city', { name: cityName })}
        onPress={onCity}
        style={styles.shrink}
      >
        <Plate outline="line" cut={cuts.small} style={styles.city}>
          <Text variant="strong" numberOfLines={1} style={styles.shrink}>
            {cityName}
          </Text>
          <Icon icon={faChevronDown} color="muted" size={14} />
        </Plate>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  city: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  shrink: { flexShrink: 1 },
});
