import type { ComponentPropsWithRef, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** A layout container over the camera or a map. Touches between its children reach what is below. */
export function PassThroughView({
  style,
  ...props
}: ComponentPropsWithRef<typeof View>): ReactElement {
  return <View style={[styles.passThrough, style]} {...props} />;
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });
