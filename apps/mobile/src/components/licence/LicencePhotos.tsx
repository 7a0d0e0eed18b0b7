import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { deviceFiles } from '../../contexts/files/deviceFiles';
import { space } from '../../contexts/theme/tokens';
import type { LicenceSide, LicenceValues } from '../../types/accountForms';
import { PhotoCapture } from '../camera/PhotoCapture';
import { Screen } from '../ui/Screen';
import { LicenceSideTile } from './LicenceSideTile';

const SIDES: LicenceSide[] = ['front', 'back'];

export function LicencePhotos({ control }: { control: Control<LicenceValues> }): ReactElement {
  const { t } = useTranslation();
  const [shooting, setShooting] = useState<LicenceSide>();
  const photos = {
    front: useController({ control, name: 'front' }),
    back: useController({ control, name: 'back' }),
  };

  const open = (side: LicenceSide): void => {
    Keyboard.dismiss();
    setShooting(side);
  };
  const close = (): void => setShooting(undefined);

  const keep = (side: LicenceSide, uri: string): void => {
    const { value: earlier, onChange } = photos[side].field;
    if (earlier) deviceFiles.discard(earlier);
    onChange(uri);
    // The camera stays open for a side that is still missing.
    setShooting(SIDES.find((other) => other !== side && !photos[other].field.value));
  };

  return (
    <View style={styles.sides}>
      {SIDES.map((side) => (
        <LicenceSideTile
          key={side}
          side={side}
          photoUri={photos[side].field.value}
          error={photos[side].fieldState.error?.message}
          onPress={() => open(side)}
        />
      ))}
      {shooting && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={t(`licence.${shooting}.title`)}
          onRequestClose={close}
        >
          <Screen title={t(`licence.${shooting}.title`)} onClose={close} scroll={false}>
            <PhotoCapture
              frame="card"
              hint={t('licence.cameraHint')}
              shutterLabel={t(`licence.${shooting}.take`)}
              onCapture={(uri) => keep(shooting, uri)}
            />
          </Screen>
        </Modal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ sides: { flexDirection: 'row', gap: space.md } });
