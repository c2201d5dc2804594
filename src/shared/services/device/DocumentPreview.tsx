import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { DocumentPreviewProps } from '../nativeViews';

// An address outside this list would be opened in the browser, not refused.
const EVERY_ORIGIN = ['*'];

function isOwnPage({ url }: { url: string }): boolean {
  return url === 'about:blank';
}

export function DocumentPreview({
  html,
  label,
}: DocumentPreviewProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      javaScriptEnabled={false}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isOwnPage}
      allowsLinkPreview={false}
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      // The phone's text size must not reflow a page that stands for paper.
      textZoom={100}
      minimumFontSize={1}
    />
  );
}
