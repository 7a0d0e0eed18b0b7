import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { PanelThemeProvider } from '../../contexts/theme/ThemeContext';
import { space } from '../../contexts/theme/tokens';
import { Plate } from './Plate';

/** The dark instrument panel, for the figure that matters on a screen. */
export function Panel({ style, children, ...props }: ViewProps): ReactElement {
  return (
    <Plate fill="panel" style={[styles.panel, style]} {...props}>
      <PanelThemeProvider>{children}</PanelThemeProvider>
    </Plate>
  );
}

const styles = StyleSheet.create({ panel: { padding: space.lg, gap: space.md } });
