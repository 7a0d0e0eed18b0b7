import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { Panel } from './Panel';
import { Plate } from './Plate';
import { Touchable } from './Touchable';

interface TileProps {
  onPress: () => void;
  /** Given, it makes the tile one of a radio group. */
  selected?: boolean;
  /** Tiles share a line while each can have this much of it. */
  minWidth?: number;
  children: ReactNode;
}

export function Tile({ onPress, selected, minWidth, children }: TileProps): ReactElement {
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.tile, { flexBasis: minWidth }]}
    >
      {selected ? (
        <Panel style={styles.plate}>{children}</Panel>
      ) : (
        <Plate outline="line" style={styles.plate}>
          {children}
        </Plate>
      )}
    </Touchable>
  );
}

export function Tiles(props: ViewProps): ReactElement {
  return <View style={styles.tiles} {...props} />;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, flexShrink: 1 },
  plate: { flexGrow: 1, padding: space.md, gap: space.xs },
});
