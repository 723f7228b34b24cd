import { useState, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import { SERVER_URL } from './serverAddress';

export interface PreviewFrameProps {
  title: string;
  html: string;
}

const BASE = `${SERVER_URL}/`;

/** Shows a page that is only to be looked at: it runs no script and follows no link. */
export function PreviewFrame({ title, html }: PreviewFrameProps): ReactNode {
  const [crashes, setCrashes] = useState(0);
  const restart = (): void => setCrashes(crashes + 1);
  return (
    <WebView
      key={crashes}
      aria-label={title}
      source={{ html, baseUrl: BASE }}
      javaScriptEnabled={false}
      cacheEnabled={false}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url, navigationType }) =>
        navigationType !== 'click' && [BASE, 'about:blank'].includes(url)
      }
      setSupportMultipleWindows={false}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
    />
  );
}
