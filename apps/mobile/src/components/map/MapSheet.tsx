import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../contexts/theme/tokens';
import { useTheme } from '../../hooks/useTheme';
import { FocusedHeading } from '../ui/FocusedHeading';
import { IconButton } from '../ui/IconButton';
import { Plate } from '../ui/Plate';
import { Text } from '../ui/Text';

const MOTION = { duration: 180 };
/** The sheet leaves at least this much of the screen to the map. */
const MAP_SHARE = 0.12;

interface MapSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

// The library's own background and handle announce themselves as sliders, in English.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <Plate outline="line" style={[style, styles.background]} />;
}

function Handle(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.line }]} />;
}

/** An inline sheet, open while it is mounted. The modal kind hides behind native modals on iOS. */
export function MapSheet({ title, onClose, children }: MapSheetProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={MOTION}
      maxDynamicContentSize={height * (1 - MAP_SHARE) - safeArea.top}
      backgroundComponent={Background}
      handleComponent={Handle}
      enablePanDownToClose
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View style={[styles.content, { paddingBottom: safeArea.bottom + space.lg }]}>
          <View style={styles.header}>
            <FocusedHeading key={title}>
              <Text variant="heading">{title}</Text>
            </FocusedHeading>
            <IconButton icon={faXmark} label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { left: -1, right: -1, bottom: -space.xxl, pointerEvents: 'none' },
  handle: { alignSelf: 'center', width: 40, height: 4, marginTop: space.sm },
  content: { paddingHorizontal: space.lg, gap: space.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -space.md,
    marginBottom: -space.sm,
  },
});
