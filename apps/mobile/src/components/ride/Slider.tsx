import { faAnglesRight } from '@fortawesome/free-solid-svg-icons/faAnglesRight';
import * as Haptics from 'expo-haptics';
import { useEffect, useState, type MouseEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { cuts, MAIN_ACTION_HEIGHT, space } from '../../contexts/theme/tokens';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Plate } from '../ui/Plate';
import { Text } from '../ui/Text';

const THUMB_WIDTH = 68;
const RIM = space.xs;
/** How much of the way counts as all of it. A gloved thumb rarely reaches the very end. */
const COMPLETE_SHARE = 0.75;
const SPRING = { duration: 250, dampingRatio: 1 };

interface SliderProps {
  label: string;
  onComplete: () => void;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the slider, and says why on the line above it. */
  disabledReason?: string;
}

/** What completes the slider for a screen reader or a keyboard. A stray tap does not. */
function withoutDragging(complete: () => void): ViewProps {
  if (Platform.OS !== 'web') {
    // TalkBack's double tap arrives as the action, and VoiceOver's as the tap.
    return {
      accessibilityActions: [{ name: 'activate' }],
      onAccessibilityAction: complete,
      onAccessibilityTap: complete,
    };
  }
  // A click that no pointer made counts zero presses.
  const onClick = ({ detail }: MouseEvent): void => (detail === 0 ? complete() : undefined);
  return { onClick } as ViewProps;
}

export function Slider({
  label,
  onComplete,
  busy = false,
  disabled,
  disabledReason,
}: SliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  const offset = useSharedValue(0);
  const travel = Math.max(1, trackWidth - THUMB_WIDTH - 2 * RIM);
  const isDisabled = disabled === true || disabledReason !== undefined;
  const isArmed = !isDisabled && !busy;

  useEffect(() => offset.set(withSpring(busy ? travel : 0, SPRING)), [busy, travel, offset]);

  function complete(): void {
    if (!isArmed) return;
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    onComplete();
  }

  const drag = Gesture.Pan()
    .withTestId(label)
    .enabled(isArmed)
    .activeOffsetX(space.xs)
    .onUpdate(({ translationX }) => offset.set(Math.min(travel, Math.max(0, translationX))))
    .onEnd(({ translationX }, wasReleased) => {
      offset.set(withSpring(0, SPRING));
      if (wasReleased && translationX >= travel * COMPLETE_SHARE) scheduleOnRN(complete);
    });
  const thumbMotion = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const labelMotion = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / travel }));

  return (
    <View style={styles.stack}>
      {disabledReason !== undefined && (
        <Text variant="strong" color="warning" align="center" aria-live="polite">
          {disabledReason}
        </Text>
      )}
      <GestureDetector gesture={drag}>
        <View
          accessible
          collapsable={false}
          role="button"
          aria-label={label}
          aria-disabled={isDisabled}
          aria-busy={busy}
          accessibilityHint={disabledReason ?? t('ride.sliderHint')}
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          {...withoutDragging(complete)}
        >
          <Plate fill={isDisabled ? 'line' : 'panel'} style={styles.track}>
            <Animated.View style={[styles.label, labelMotion]}>
              <Text
                variant="heading"
                color={isDisabled ? 'muted' : 'onPanel'}
                align="center"
                selectable={false}
              >
                {label}
              </Text>
            </Animated.View>
            <Animated.View style={[styles.thumb, thumbMotion]}>
              <Plate
                fill={isDisabled ? 'surface' : 'brand'}
                cut={cuts.small + 2}
                style={styles.grip}
              >
                {busy ? (
                  <ActivityIndicator aria-hidden color={colors.onBrand} />
                ) : (
                  <Icon icon={faAnglesRight} color={isDisabled ? 'muted' : 'onBrand'} size={22} />
                )}
              </Plate>
            </Animated.View>
          </Plate>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  track: { minHeight: MAIN_ACTION_HEIGHT + 2 * RIM, justifyContent: 'center' },
  label: { paddingLeft: THUMB_WIDTH + 2 * RIM, paddingRight: space.sm, paddingVertical: RIM },
  thumb: { position: 'absolute', top: RIM, bottom: RIM, left: RIM, width: THUMB_WIDTH },
  grip: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
