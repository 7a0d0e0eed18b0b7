import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../contexts/theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

const HEADER_HEIGHT = TOUCH_TARGET + 2 * space.sm;

/** About what one letter of a title takes, to tell whether it fits on a line. */
const TITLE_LETTER_WIDTH = 17;

export interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  onClose?: () => void;
  headerRight?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  onClose,
  headerRight,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const controls = [onBack, onClose, headerRight].filter(Boolean).length;
  const room = width - 2 * space.lg - controls * TOUCH_TARGET;
  const fitsLarge = title.length * TITLE_LETTER_WIDTH * fontScale <= room;

  return (
    <View
      style={[
        styles.header,
        onBack && styles.withBack,
        Boolean(onClose ?? headerRight) && styles.withControl,
      ]}
    >
      {onBack && <IconButton icon={faArrowLeft} label={t('common.back')} onPress={onBack} />}
      <Text role="heading" variant={fitsLarge ? 'title' : 'heading'} style={styles.title}>
        {title}
      </Text>
      {headerRight}
      {onClose && <IconButton icon={faXmark} label={t('common.close')} onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
  },
  withBack: { paddingLeft: 2 },
  withControl: { paddingRight: 2 },
  title: { flex: 1 },
});
