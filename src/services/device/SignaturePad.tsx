import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas, {
  type SignatureViewRef,
} from 'react-native-signature-canvas';
import type { SignaturePadProps } from '../nativeViews';
import { strokesToPng, type Point } from '../signaturePng';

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

  // Android can kill the web view's process, which leaves the pad dead until it is made anew.
  const [life, setLife] = useState(0);
  function revive(): void {
    forgetStrokes();
    setLife(life + 1);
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
        key={life}
        ref={canvas}
        webviewProps={{ onRenderProcessGone: revive }}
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
