import { pathOnServer, placeInClub } from '@equestrian/core/sites/links';
import { useEffect, useRef, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import { SERVER_URL } from './serverAddress';

export interface SiteFrameProps {
  title: string;
  /** The single-use address. A new one needs a new frame. */
  url: string;
  /** When set, the frame goes there. */
  jumpTo: string | null;
  /** What a page on our own origin posted. */
  onMessage: (text: unknown) => void;
  /** An address that is not a club's page, and that the frame has not loaded. */
  onLeave: (url: string) => void;
  /** A page did not come. `url` is its address, when that is known. */
  onTrouble: (url?: string) => void;
  onCrash: () => void;
}

const isOurs = (url: string): boolean => url === SERVER_URL || pathOnServer(url, SERVER_URL) !== null;

/** A club's pages in a web view that keeps no cookies or cache for the next user of the device. */
export function SiteFrame({ title, url, jumpTo, onMessage, onLeave, onTrouble, onCrash }: SiteFrameProps): ReactNode {
  const view = useRef<WebView>(null);

  useEffect(() => {
    if (jumpTo) view.current?.injectJavaScript(`location.replace(${JSON.stringify(jumpTo)}); true`);
  }, [jumpTo]);

  function mayLoad(wanted: string): boolean {
    if (wanted === url || placeInClub(pathOnServer(wanted, SERVER_URL) ?? '')) return true;
    onLeave(wanted);
    return false;
  }

  return (
    <WebView
      ref={view}
      aria-label={title}
      source={{ uri: url }}
      incognito
      // The library matches this list by prefix, and hands the rest to any app that will take them.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => mayLoad(request.url)}
      onOpenWindow={({ nativeEvent }) => onLeave(nativeEvent.targetUrl)}
      onFileDownload={({ nativeEvent }) => onLeave(nativeEvent.downloadUrl)}
      onMessage={({ nativeEvent }) => (isOurs(nativeEvent.url) ? onMessage(nativeEvent.data) : undefined)}
      // 403 and 404 are pages of the site.
      onHttpError={({ nativeEvent: { statusCode, url: failed } }) =>
        [403, 404].includes(statusCode) ? undefined : onTrouble(failed)
      }
      onError={({ nativeEvent }) => onTrouble(nativeEvent.url)}
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
      allowsLinkPreview={false}
    />
  );
}
