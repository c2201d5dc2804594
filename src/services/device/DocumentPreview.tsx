import { useState, type ReactElement } from 'react';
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
  // The system may kill the web process while the phone is locked, leaving the page blank.
  const [life, setLife] = useState(0);
  const revive = (): void => setLife(life + 1);
  return (
    <WebView
      key={life}
      onContentProcessDidTerminate={revive}
      onRenderProcessGone={revive}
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
