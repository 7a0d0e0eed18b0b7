import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { SupportLinked } from './SupportLinked';
import { Text } from './Text';
import { VehicleDrawing } from './VehicleDrawing';

interface EmptyStateProps {
  title: string;
  /** What to do next. */
  message: string;
  /** Shown in place of the drawing. */
  icon?: IconDefinition;
  drawing?: 'scooter' | 'motorcycle';
  action?: { label: string; onPress: () => void };
}

export function EmptyState(props: EmptyStateProps): ReactElement {
  const { title, message, icon, drawing = 'scooter', action } = props;
  return (
    <View style={styles.state}>
      {icon ? (
        <Icon icon={icon} color="muted" size={40} />
      ) : (
        <VehicleDrawing type={drawing} width={200} />
      )}
      <Text variant="heading" align="center" style={styles.spaced}>
        {title}
      </Text>
      <Text color="muted" align="center">
        <SupportLinked text={message} />
      </Text>
      {action && <Button {...action} variant="secondary" style={styles.spaced} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    gap: space.xs,
  },
  spaced: { marginTop: space.md },
});
