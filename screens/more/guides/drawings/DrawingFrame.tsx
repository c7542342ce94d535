import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

const VIEW_BOX_WIDTH = 320;

interface DrawingFrameProps {
  /** Describes the drawing for screen readers. */
  label: string;
  /** In view box units. The drawing scales to the available width. */
  height: number;
  children: ReactNode;
}

export function DrawingFrame({ label, height, children }: DrawingFrameProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { aspectRatio: VIEW_BOX_WIDTH / height }]}
    >
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${height}`}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 440, alignSelf: 'center' },
});
