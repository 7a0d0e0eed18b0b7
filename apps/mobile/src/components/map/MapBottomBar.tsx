import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../contexts/theme/tokens';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

interface MapBottomBarProps {
  filter: ReactNode;
  isLoading: boolean;
  /** Absent while the rider's position is unknown. */
  onLocate?: () => void;
  onList: () => void;
}

export function MapBottomBar({
  filter,
  isLoading,
  onLocate,
  onList,
}: MapBottomBarProps): ReactElement {
  const { t } = useTranslation();
  const safeArea = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: safeArea.bottom + space.lg }]}>
      <View style={styles.row}>
        {filter}
        {onLocate && (
          <View style={styles.locate}>
            <IconButton
              floating
              icon={faLocationCrosshairs}
              label={t('map.locate')}
              onPress={onLocate}
            />
          </View>
        )}
      </View>
      <Button
        label={isLoading ? t('map.loading') : t('map.nearest')}
        icon={faListUl}
        busy={isLoading}
        onPress={onList}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, gap: space.md, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, pointerEvents: 'box-none' },
  locate: { marginLeft: 'auto' },
});
