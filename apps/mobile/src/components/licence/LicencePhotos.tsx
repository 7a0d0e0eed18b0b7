import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { deviceFiles } from '../../contexts/files/deviceFiles';
import { space } from '../../contexts/theme/tokens';
import type { LicenceSide, LicenceValues } from '../../types/accountForms';
import { CameraModal } from '../camera/CameraModal';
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
        <CameraModal
          title={t(`licence.${shooting}.title`)}
          frame="card"
          hint={t('licence.cameraHint')}
          shutterLabel={t(`licence.${shooting}.take`)}
          onCapture={(uri) => keep(shooting, uri)}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ sides: { flexDirection: 'row', gap: space.md } });
