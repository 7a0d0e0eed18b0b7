import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { cuts, space, TOUCH_TARGET, typeScale } from '../../contexts/theme/tokens';
import { Icon } from './Icon';
import { Plate } from './Plate';
import { SupportLinked } from './SupportLinked';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  danger: { icon: faCircleExclamation, color: 'danger' },
  warning: { icon: faTriangleExclamation, color: 'warning' },
  good: { icon: faCircleCheck, color: 'good' },
  info: { icon: faCircleInfo, color: 'muted' },
} as const;

interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  action?: NoticeAction;
  otherAction?: NoticeAction;
}

/** A refusal or a state, said in place. */
export function Notice({
  message,
  title,
  tone = 'danger',
  action,
  otherAction,
}: NoticeProps): ReactElement {
  const { icon, color } = TONES[tone];

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios' && tone === 'danger')
      AccessibilityInfo.announceForAccessibility(message);
  }, [message, tone]);

  return (
    <Plate outline={color} cut={cuts.small} style={styles.notice}>
      <View style={styles.icon}>
        <Icon icon={icon} color={color} />
      </View>
      <View style={styles.words}>
        <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite">
          {title !== undefined && <Text variant="strong">{title}</Text>}
          <Text>
            <SupportLinked text={message} />
          </Text>
        </View>
        {action && (
          <View style={styles.actions}>
            {(otherAction ? [action, otherAction] : [action]).map(({ label, onPress }) => (
              <Touchable key={label} onPress={onPress} style={styles.action}>
                <Text variant="strong" color="brand">
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </Plate>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, flexDirection: 'row', gap: space.md },
  icon: { height: typeScale.body.lineHeight, justifyContent: 'center' },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, marginBottom: -space.md },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexShrink: 1,
    justifyContent: 'center',
  },
});
