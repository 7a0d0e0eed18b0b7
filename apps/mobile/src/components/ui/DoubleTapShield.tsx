import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 500;

/**
 * Covers its parent for a moment, so that the second half of a double tap cannot press what the
 * first has just brought up. Keys and screen readers are not held up. Make it the last child.
 */
export function DoubleTapShield(): ReactNode {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  // A phone leaves out a view that draws nothing, unless it is told not to.
  return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
