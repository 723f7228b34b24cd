import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { appTwinOfLaunch } from '../../platform/links';
import { Button } from '../primitives/Button';
import { IconButton } from '../primitives/IconButton';
import { Banner } from './Banner';

/** Mail apps strip `app://` links, so emails link to the web app, which offers the installed one. */
export function OpenInApp(): ReactNode {
  const [twin, setTwin] = useState(appTwinOfLaunch);
  if (!twin) return null;
  return (
    <Banner tone="success" icon="smartphone" title="Have the app?" style={{ borderRadius: 0 }}>
      <Button label="Open in app" size="small" onPress={() => void Linking.openURL(twin)} />
      <IconButton icon="close" label="Stay in the browser" tone="success" onPress={() => setTwin(null)} />
    </Banner>
  );
}
