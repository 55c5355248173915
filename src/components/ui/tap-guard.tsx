import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/motion';

/** Absorbs touches briefly after it mounts, so that a double tap cannot hit newly shown controls. */
export function TapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive ? (
    <View testID="tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
