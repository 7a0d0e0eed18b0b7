import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Dock } from './Dock';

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
  const list = (
    <Button
      label={isLoading ? t('map.loading') : t('map.nearest')}
      icon={faListUl}
      busy={isLoading}
      onPress={onList}
    />
  );
  return (
    <>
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
      <Dock action={list}>{filter}</Dock>
    </>
  );
}

const styles = StyleSheet.create({
  locate: { alignSelf: 'flex-end', marginRight: space.lg, marginBottom: space.md },
});
