import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../contexts/theme/ThemeContext';
import { Icon } from './Icon';
import { RowContent, type RowText } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends RowText {
  value?: string;
  valueColor?: ColorName;
  /** Stands at the right, in place of the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  value,
  valueColor,
  trailing,
  onPress,
  disabled,
  ...text
}: ListRowProps): ReactElement {
  const content = (
    <RowContent {...text} titleColor={disabled ? 'muted' : text.titleColor}>
      {value !== undefined && (
        <Text variant="strong" color={valueColor} align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ?? (onPress && <Icon icon={faChevronRight} color="muted" size={14} />)}
    </RowContent>
  );
  if (!onPress) return content;
  return (
    <Touchable onPress={onPress} disabled={disabled}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '50%' } });
