import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, Keyboard, StyleSheet, View } from 'react-native';
import { deviceFiles } from '../../contexts/files/deviceFiles';
import { space } from '../../contexts/theme/tokens';
import type { FaultValues } from '../../types/fault';
import { CameraModal } from '../camera/CameraModal';
import { Button } from '../ui/Button';

export function FaultPhoto({ control }: { control: Control<FaultValues> }): ReactElement {
  const { t } = useTranslation();
  const [isShooting, setShooting] = useState(false);
  const { value: uri, onChange } = useController({ control, name: 'photoUri' }).field;

  function open(): void {
    Keyboard.dismiss();
    setShooting(true);
  }

  function keep(taken: string): void {
    onChange(taken);
    setShooting(false);
  }

  function remove(): void {
    deviceFiles.discard(uri);
    onChange('');
  }

  if (uri) {
    return (
      <View style={styles.taken}>
        <Image source={{ uri }} accessibilityLabel={t('fault.photo.title')} style={styles.photo} />
        <Button
          variant="secondary"
          label={t('fault.photo.remove')}
          onPress={remove}
          style={styles.remove}
        />
      </View>
    );
  }
  return (
    <>
      <Button variant="secondary" icon={faCamera} label={t('fault.photo.add')} onPress={open} />
      {isShooting && (
        <CameraModal
          title={t('fault.photo.title')}
          frame="vehicle"
          hint={t('fault.photo.hint')}
          onCapture={keep}
          onClose={() => setShooting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  taken: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  photo: { width: 96, height: 96 },
  remove: { flex: 1 },
});
