import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, typeScale } from '../../contexts/theme/tokens';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { VehicleDrawing } from '../ui/VehicleDrawing';
import { Wordmark } from './Wordmark';

const PROMISES = [
  { key: 'electric', icon: faBolt },
  { key: 'included', icon: faShieldHalved },
  { key: 'free', icon: faStopwatch },
] as const;

/** On a shorter screen the drawing and the promises would push the language choice out of sight. */
const TALL_SCREEN = 720;

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isTall = height >= TALL_SCREEN;

  return (
    <Panel style={styles.hero}>
      <Wordmark />
      <View style={styles.stage}>
        <VehicleDrawing
          type="scooter"
          width={Math.min(width * 0.75, height * (isTall ? 0.36 : 0.28))}
        />
      </View>
      <Text role="heading" variant={isTall ? 'title' : 'heading'}>
        {t('signUp.welcome.headline')}
      </Text>
      {isTall && (
        <View style={styles.promises}>
          {PROMISES.map(({ key, icon }) => (
            <View key={key} style={styles.promise}>
              <View style={styles.icon}>
                <Icon icon={icon} color="brand" size={18} />
              </View>
              <Text color="muted" style={styles.words}>
                {t(`signUp.welcome.${key}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, padding: space.xl },
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  promises: { gap: space.sm },
  promise: { flexDirection: 'row', gap: space.sm },
  icon: { height: typeScale.body.lineHeight, justifyContent: 'center' },
  words: { flex: 1 },
});
