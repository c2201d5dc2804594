import {
  useImperativeHandle,
  useState,
  type PointerEvent,
  type ReactElement,
} from 'react';
import type {
  DocumentPreviewProps,
  NativeViews,
  SignaturePadProps,
} from '../../src/services/nativeViews';
import { strokesToPng, type Point } from '../../src/services/signaturePng';
import { Column } from '../../src/shared/components/Layout';

const FILL = { width: '100%', height: '100%', border: 0, touchAction: 'none' };
const PAPER_WIDTH = 752;

function SignaturePad({
  ref,
  label,
  onStrokeStart,
  onStrokeEnd,
}: SignaturePadProps): ReactElement {
  const [strokes, setStrokes] = useState<Point[][]>([]);
  useImperativeHandle(ref, () => ({
    read: async () => strokesToPng(strokes),
    clear: () => setStrokes([]),
  }));

  function pointOf({ currentTarget, clientX, clientY }: PointerEvent): Point {
    const { left, top } = currentTarget.getBoundingClientRect();
    return { x: clientX - left, y: clientY - top };
  }

  function begin(event: PointerEvent): void {
    event.preventDefault();
    event.currentTarget.setPointerCapture(event.pointerId);
    setStrokes([...strokes, [pointOf(event)]]);
    onStrokeStart();
  }

  function extend(event: PointerEvent): void {
    if (event.currentTarget.hasPointerCapture(event.pointerId)) {
      const point = pointOf(event);
      setStrokes(drawn => drawn.with(-1, [...drawn.at(-1)!, point]));
    }
  }

  return (
    <svg
      role="img"
      aria-label={label}
      style={FILL}
      onPointerDown={begin}
      onPointerMove={extend}
      onLostPointerCapture={onStrokeEnd}
    >
      {strokes.map((points, index) => (
        <polyline
          key={index}
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke="#000"
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </svg>
  );
}

/** A frame ignores the page's viewport, so the page is zoomed to fit as a phone would. */
function DocumentPreview({
  html: document,
  label,
}: DocumentPreviewProps): ReactElement {
  const [width, setWidth] = useState(0);
  const fit = `<style>html{zoom:${
    width / PAPER_WIDTH
  };scrollbar-width:none}</style>`;
  return (
    <Column
      fill
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
    >
      {width > 0 && (
        <iframe title={label} sandbox="" srcDoc={document + fit} style={FILL} />
      )}
    </Column>
  );
}

export const browserViews: NativeViews = {
  SignaturePad,
  DocumentPreview,
};
