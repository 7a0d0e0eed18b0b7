import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { cuts, space } from '../../contexts/theme/tokens';
import { Plate } from './Plate';
import { RowContent, type RowText } from './RowContent';
import { Touchable } from './Touchable';

interface SwitchRowProps extends RowText {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...text }: SwitchRowProps): ReactElement {
  const litColor = disabled ? 'muted' : 'brand';
  return (
    <Touchable
      role="switch"
      aria-label={text.title}
      aria-checked={value}
      accessibilityHint={text.detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <RowContent {...text} titleColor={disabled ? 'muted' : text.titleColor}>
        <Plate
          fill={value ? litColor : 'surface'}
          outline={value ? litColor : 'muted'}
          cut={cuts.small}
          style={[styles.track, value && styles.on]}
        >
          <Plate fill={value ? 'onBrand' : 'muted'} cut={cuts.small - 2} style={styles.thumb} />
        </Plate>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 56, padding: space.xs },
  on: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24 },
});
