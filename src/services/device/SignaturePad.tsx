import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas, {
  type SignatureViewRef,
} from 'react-native-signature-canvas';
import { strokesToPng, type Point } from '../signaturePng';
import type { SignaturePadProps } from '../nativeViews';

// A constant, because a change of style reloads the pad and wipes the drawing.
const BARE_PAD = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none; border-radius: 0; box-shadow: none;
  }
  .m-signature-pad--footer { display: none; }`;

export function SignaturePad({
  ref,
  label,
  onStrokeStart,
  onStrokeEnd,
}: SignaturePadProps): ReactElement {
  const canvas = useRef<SignatureViewRef>(null);
  // Copied after each stroke, so that reading never waits on the web view.
  const strokes = useRef<Point[][]>([]);

  function keepStrokes(json: string): void {
    const groups: { points: Point[] }[] = JSON.parse(json);
    strokes.current = groups.map(group => group.points);
  }

  function forgetStrokes(): void {
    strokes.current = [];
  }

  function endStroke(): void {
    canvas.current?.getData();
    onStrokeEnd();
  }

  useImperativeHandle(ref, () => ({
    read: async () => strokesToPng(strokes.current),
    clear() {
      forgetStrokes();
      canvas.current?.clearSignature();
    },
  }));

  return (
    <View
      accessible
      accessibilityLabel={label}
      // The canvas reports no end for a touch that the system takes away.
      onTouchCancel={endStroke}
      style={styles.pad}
    >
      <SignatureCanvas
        ref={canvas}
        webStyle={BARE_PAD}
        minWidth={1}
        minDistance={2}
        // On Android this keeps a scrolling parent from taking the stroke.
        nestedScrollEnabled
        onBegin={onStrokeStart}
        onEnd={endStroke}
        onGetData={keepStrokes}
        onClear={forgetStrokes}
        onLoadEnd={forgetStrokes}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1 },
});
