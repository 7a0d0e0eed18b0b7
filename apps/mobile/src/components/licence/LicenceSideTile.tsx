import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { space } from '../../contexts/theme/tokens';
import { useTheme } from '../../hooks/useTheme';
import type { LicenceSide } from '../../types/accountForms';
import { FieldFrame } from '../ui/FieldFrame';
import { Icon } from '../ui/Icon';
import { Plate } from '../ui/Plate';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const CARD = { width: 86, height: 54 };
const CARD_EDGE = 'M7 1H85V47L79 53H1V7Z';
const SKETCHES: Record<LicenceSide, string> = {
  front:
    'M10 14H34V44H10Z M17 25a5 5 0 1 0 10 0a5 5 0 1 0 -10 0 M14 44L17 35H27L30 44 M42 17H76 M42 26H68 M42 35H73 M42 43H58',
  back: 'M32 11H76V43H32Z M32 19H76 M32 27H76 M32 35H76 M44 11V43 M60 11V43 M10 14H24 M10 21H20 M10 41H24',
};

interface LicenceSideTileProps {
  side: LicenceSide;
  photoUri: string;
  error?: string;
  onPress: () => void;
}

export function LicenceSideTile({
  side,
  photoUri,
  error,
  onPress,
}: LicenceSideTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.column}>
      <FieldFrame error={error}>
        <Touchable
          aria-label={t(photoUri ? `licence.${side}.retake` : `licence.${side}.take`)}
          onPress={onPress}
        >
          <Plate outline={error ? 'danger' : 'muted'} style={styles.tile}>
            <View aria-hidden style={styles.card}>
              {photoUri ? (
                <Image source={{ uri: photoUri }} style={StyleSheet.absoluteFill} />
              ) : (
                <Svg width="100%" height="100%" viewBox={`0 0 ${CARD.width} ${CARD.height}`}>
                  <Path
                    d={`${CARD_EDGE} ${SKETCHES[side]}`}
                    fill="none"
                    stroke={colors.muted}
                    strokeLinejoin="round"
                  />
                </Svg>
              )}
            </View>
            <View style={styles.caption}>
              <Icon icon={photoUri ? faRotateRight : faCamera} color="brand" size={18} />
              <Text variant="strong">{t(`licence.${side}.name`)}</Text>
            </View>
          </Plate>
        </Touchable>
      </FieldFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  tile: { padding: space.md, gap: space.sm },
  card: { aspectRatio: CARD.width / CARD.height },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
});
