import { faCircle } from '@fortawesome/free-solid-svg-icons/faCircle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { RowContent, type RowText } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceRowProps extends RowText {
  selected: boolean;
  onPress: () => void;
  value?: string;
  disabled?: boolean;
}

/** One of several. Wrap the set in a view whose role is `radiogroup`. */
export function ChoiceRow({
  selected,
  onPress,
  value,
  disabled,
  ...text
}: ChoiceRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable role="radio" aria-checked={selected} disabled={disabled} onPress={onPress}>
      <RowContent {...text} titleColor={disabled ? 'muted' : text.titleColor}>
        {value !== undefined && <Text variant="strong">{value}</Text>}
        <View style={[styles.ring, { borderColor: selected ? colors.brand : colors.muted }]}>
          {selected && <Icon icon={faCircle} color="brand" size={14} />}
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
