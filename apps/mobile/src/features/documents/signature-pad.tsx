import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CORNER_RADIUS, signatureColors, useAppTheme } from '../../theme';

const STROKE_WIDTH = 2.5;
// A drawing that spans fewer points is an accidental touch.
const MIN_SIGNATURE_EXTENT = 16;

interface StrokePoint {
  /** The SVG path command: M starts a stroke, and L continues it. */
  command: 'M' | 'L';
  x: number;
  y: number;
}

export interface SignaturePadHandle {
  /** Resolves to null if nothing has been drawn. */
  exportPngBase64(): Promise<string | null>;
  clearStrokes(): void;
}

function hasSignature([firstPoint, ...points]: StrokePoint[]): boolean {
  return (
    firstPoint !== undefined &&
    points.some(
      ({ command, x, y }) => command === 'L' && Math.hypot(x - firstPoint.x, y - firstPoint.y) >= MIN_SIGNATURE_EXTENT,
    )
  );
}

/** Must not be inside a ScrollView, which would take over vertical strokes. */
export function SignaturePad({ ref }: { ref: Ref<SignaturePadHandle> }) {
  const { colors } = useAppTheme();
  const svgRef = useRef<Svg>(null);
  const [points, setPoints] = useState<StrokePoint[]>([]);
  const originRef = useRef({ x: 0, y: 0 });

  useImperativeHandle(ref, () => ({
    exportPngBase64: () =>
      new Promise((resolve) =>
        svgRef.current && hasSignature(points) ? svgRef.current.toDataURL(resolve) : resolve(null),
      ),
    clearStrokes: () => setPoints([]),
  }));

  function addPoint(command: StrokePoint['command'], { nativeEvent }: GestureResponderEvent) {
    const point = { command, x: nativeEvent.pageX - originRef.current.x, y: nativeEvent.pageY - originRef.current.y };
    setPoints((previousPoints) => [...previousPoints, point]);
  }

  function startStroke(event: GestureResponderEvent) {
    // On Android, locationX and locationY become relative to another view once the touch leaves this one.
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    originRef.current = { x: pageX - locationX, y: pageY - locationY };
    addPoint('M', event);
  }

  return (
    <View
      accessible
      role="img"
      aria-label="Signature area"
      style={[styles.pad, { borderColor: colors.outline }]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={(event) => addPoint('L', event)}
    >
      <Svg ref={svgRef} width="100%" height="100%">
        <Path
          d={points.map(({ command, x, y }) => `${command}${x.toFixed(1)} ${y.toFixed(1)}`).join(' ')}
          fill="none"
          stroke={signatureColors.stroke}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    height: 180,
    // Bounds the exported image on a tablet.
    maxWidth: 480,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
    pointerEvents: 'box-only',
    backgroundColor: signatureColors.background,
  },
});
