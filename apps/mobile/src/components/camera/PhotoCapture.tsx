import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faVideoSlash } from '@fortawesome/free-solid-svg-icons/faVideoSlash';
import { MAX_PHOTO_SIDE_PX, PARKING_PHOTO_SIDE_PX } from '@scooter/core';
import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { useServerClock } from '../../hooks/useServerClock';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { SettingsOpener } from '../ui/SettingsOpener';
import { shrinkPhoto } from './shrinkPhoto';
import { takeJpeg } from './takeJpeg';
import { Viewfinder, type Frame } from './Viewfinder';

const SIDE_PX: Record<Frame, number> = { card: MAX_PHOTO_SIDE_PX, vehicle: PARKING_PHOTO_SIDE_PX };

interface PhotoCaptureProps {
  hint: string;
  frame: Frame;
  shutterLabel?: string;
  disabledReason?: string;
  /**
   * Gets a JPEG, as a temporary file on a phone and a URI in a browser's memory, and the server's time
   * at the press of the shutter. The shutter stays busy until it returns.
   */
  onCapture: (uri: string, takenAt: number) => void | Promise<void>;
  /** Stands between the viewfinder and the shutter. */
  children?: ReactNode;
}

/** A viewfinder and its shutter, or the way to get the camera working. It fills its parent. */
export function PhotoCapture(props: PhotoCaptureProps): ReactElement {
  const { t } = useTranslation();
  const clock = useServerClock();
  const { access, ask } = useCameraAccess();
  const camera = useRef<CameraView>(null);
  const [lens, setLens] = useState<'starting' | 'ready' | 'broken'>('starting');
  const [shot, setShot] = useState<'idle' | 'taking' | 'failed'>('idle');

  async function takePhoto(): Promise<void> {
    if (!camera.current) return;
    const takenAt = clock.now();
    setShot('taking');
    try {
      const photo = await takeJpeg(camera.current);
      await props.onCapture(await shrinkPhoto(photo, SIDE_PX[props.frame]), takenAt);
      setShot('idle');
    } catch {
      setShot('failed');
    }
  }

  if (access === 'denied') {
    return (
      <CameraProblem title={t('ride.camera.deniedTitle')} message={t('ride.camera.denied')}>
        <SettingsOpener permission="camera" onRetry={ask}>
          {(open) => <Button label={t('common.openSettings')} onPress={open} />}
        </SettingsOpener>
      </CameraProblem>
    );
  }
  if (lens === 'broken') {
    return (
      <CameraProblem
        title={t('ride.camera.unavailableTitle')}
        message={t('ride.camera.unavailable')}
      >
        <Button label={t('common.retry')} onPress={() => setLens('starting')} />
      </CameraProblem>
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Viewfinder frame={props.frame} hint={props.hint}>
        {access === 'granted' && (
          <CameraView
            ref={camera}
            facing="back"
            style={StyleSheet.absoluteFill}
            // In a browser this follows a failed start too.
            onCameraReady={() => setLens((now) => (now === 'broken' ? now : 'ready'))}
            onMountError={() => setLens('broken')}
          />
        )}
      </Viewfinder>
      {props.children}
      {shot === 'failed' && <Notice message={t('ride.camera.failed')} />}
      <Button
        label={props.shutterLabel ?? t('ride.camera.shutter')}
        icon={faCamera}
        busy={shot === 'taking'}
        disabled={lens !== 'ready'}
        disabledReason={props.disabledReason}
        onPress={() => void takePhoto()}
      />
    </ScrollView>
  );
}

function CameraProblem(props: {
  title: string;
  message: string;
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View role="alert" style={styles.problem}>
        <EmptyState icon={faVideoSlash} title={props.title} message={props.message} />
      </View>
      {props.children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.lg, paddingTop: space.sm, gap: space.md },
  problem: { flexGrow: 1 },
});
