import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../contexts/theme/ThemeContext';
import { cuts, MAIN_ACTION_HEIGHT, space, TOUCH_TARGET } from '../../contexts/theme/tokens';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { PlateFace } from './PlateFace';
import { SupportLinked } from './SupportLinked';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Look {
  ink: ColorName;
  fill?: ColorName;
  outline?: ColorName;
}

const LOOKS = {
  primary: { ink: 'onBrand', fill: 'brand' },
  secondary: { ink: 'text', fill: 'surface', outline: 'muted' },
  danger: { ink: 'danger', fill: 'surface', outline: 'danger' },
  quiet: { ink: 'brand' },
} satisfies Record<string, Look>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: IconDefinition;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button, and says why on the line above it. */
  disabledReason?: string;
  /** For a label that needs its surroundings to make sense, such as a bare price. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, compact, busy, disabledReason } = props;
  const { colors } = useTheme();
  const isDisabled = props.disabled === true || disabledReason !== undefined;
  const { ink, fill, outline } = isDisabled ? dimmed(LOOKS[variant]) : (LOOKS[variant] as Look);
  const isMain = variant === 'primary' && !compact;

  return (
    <View style={[styles.stack, props.style]}>
      {disabledReason !== undefined && (
        <Text variant="caption" color="muted" align="center" aria-live="polite">
          <SupportLinked text={disabledReason} />
        </Text>
      )}
      <Touchable
        onPress={onPress}
        disabled={isDisabled || busy}
        aria-busy={busy}
        aria-label={props['aria-label']}
        accessibilityHint={disabledReason}
        style={[styles.button, isMain && styles.main]}
      >
        {fill && (
          <PlateFace
            fill={colors[fill]}
            outline={outline && colors[outline]}
            cut={isMain ? cuts.large : cuts.small}
          />
        )}
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[ink]} />
        ) : (
          icon && <Icon icon={icon} color={ink} size={18} />
        )}
        <Text
          variant={isMain ? 'heading' : 'strong'}
          color={ink}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

function dimmed({ fill }: Look): Look {
  return { ink: 'muted', fill: fill && 'line' };
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  button: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  main: { minHeight: MAIN_ACTION_HEIGHT },
  label: { flexShrink: 1 },
});
