import type { ComponentType, Ref } from 'react';

export interface SignaturePadHandle {
  /** A small base64 PNG with no data-URL prefix, or null for an empty pad. */
  read(): Promise<string | null>;
  clear(): void;
}

/** Dark ink on white, filling its parent. */
export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  label: string;
  /** A scrolling parent must hold still between these two. */
  onStrokeStart(): void;
  onStrokeEnd(): void;
}

/** A zoomable, read-only page that fills its parent and runs no script. */
export interface DocumentPreviewProps {
  html: string;
  label: string;
}

export interface NativeViews {
  SignaturePad: ComponentType<SignaturePadProps>;
  DocumentPreview: ComponentType<DocumentPreviewProps>;
}
