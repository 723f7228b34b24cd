import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Breakdown } from '../components/feedback/ErrorBoundary';
import { useColours } from '../components/theme/useTheme';
import { useSessionOrNull } from '../hooks/useSession';
import { loadDeferred, type Deferred } from '../loadDeferred';
import { onLink } from '../platform/links';
import { followSignedOut, launch, notePath, useArrival } from '../store/arrival';
import { usePreferences } from '../store/preferences';
import { authRouteAt } from './authLinks';
import { SignedOutApp } from './SignedOutApp';

const isSignInPath = (path: string): boolean => !!authRouteAt(path);

async function start(): Promise<void> {
  await usePreferences.persist.rehydrate();
  await launch(isSignInPath);
}

/** Opens the stored session, then shows the signed-out or the signed-in app. */
export function Root(): ReactNode {
  const colours = useColours();
  const session = useSessionOrNull();
  const arrival = useArrival((state) => state.arrival);
  const [signedIn, setSignedIn] = useState<Deferred>();
  const [failure, setFailure] = useState<string | null>(null);
  const hasSession = !!session;

  useEffect(() => {
    if (arrival || failure) return;
    void start()
      .catch(() => setFailure('This device’s storage could not be read. Unlock the device, then try again.'))
      .finally(hideSplash);
  }, [arrival, failure]);

  useEffect(() => {
    if (!hasSession) return onLink((path) => void followSignedOut(path, isSignInPath));
    if (!failure)
      loadDeferred().then(setSignedIn, () => setFailure('The app could not finish loading. Check your connection.'));
  }, [hasSession, failure]);

  if (failure) return <Breakdown message={failure} onRetry={() => setFailure(null)} />;
  if (arrival?.token === null) return <SignedOutApp key={arrival.path} startPath={arrival.path} />;
  if (signedIn && session && arrival?.token === session.token) {
    return <signedIn.SignedInApp key={session.token} session={session} startPath={arrival.path} onPath={notePath} />;
  }
  return <ActivityIndicator aria-label="Loading" size="large" color={colours.brand} style={{ flex: 1 }} />;
}
