import { createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { judging } from '../hooks/judging/engine';
import { ReadsProvider } from '../hooks/ReadsProvider';
import { useRole } from '../hooks/useRole';
import { SessionContext, useSession, type Session } from '../hooks/useSession';
import { onLink } from '../platform/links';
import { chooseRole } from '../store/preferences';
import { Background } from './Background';
import { Chrome } from './Chrome';
import { Container } from './Container';
import { createGo, reportBadLink } from './createGo';
import { Directory } from './links';
import { RootStack } from './RootStack';
import { mayOpen, ROUTES } from './routes/table';
import { GoContext } from './useGo';

export interface SignedInAppProps {
  session: Session;
  startPath: string;
  /** Told the address of each screen as it opens. */
  onPath: (path: string) => void;
}

/** Addresses that, for someone signed in, mean their role's first destination. */
const isHome = (path: string): boolean => /^\/(sign-in|register)?\/?([?#]|$)/.test(path);

/** Everything behind Sign in. In a browser this is the one chunk that loads later. */
export function SignedInApp({ session, ...props }: SignedInAppProps): ReactNode {
  // Sheets are read while the saved lists are, not after them.
  useEffect(() => void judging.store.open(), []);
  return (
    <SessionContext value={session}>
      <ReadsProvider>
        <Navigation {...props} />
      </ReadsProvider>
    </SessionContext>
  );
}

function Navigation({ startPath, onPath }: Omit<SignedInAppProps, 'session'>): ReactNode {
  const { kind } = useSession();
  const role = useRole();
  const [{ directory, navigation, go, initialState, isBadLink }] = useState(() => {
    const directory = new Directory(ROUTES.filter((route) => mayOpen(kind, route)));
    const navigation = createNavigationContainerRef<ParamListBase>();
    const place = isHome(startPath) ? null : directory.find(startPath);
    return {
      directory,
      navigation,
      go: createGo(navigation, directory),
      initialState: place ? directory.stateAt(place, role) : directory.homeState(role),
      isBadLink: !place && !isHome(startPath),
    };
  });
  const [screen, setScreen] = useState<string>();

  function noteScreen(): void {
    const name = navigation.getCurrentRoute()?.name;
    const owner = directory.named(name)?.role;
    if (owner) chooseRole(owner);
    setScreen(name);
    onPath(directory.pathOf(navigation.getRootState()));
  }

  useEffect(() => onLink((path) => (isHome(path) ? go.home(role) : go.path(path))), [go, role]);
  useEffect(() => {
    if (isBadLink) reportBadLink();
  }, [isBadLink]);

  return (
    <GoContext value={go}>
      <Background />
      <Container
        ref={navigation}
        links={directory.linkConfig}
        initialState={initialState}
        onReady={noteScreen}
        onStateChange={noteScreen}
      >
        <Chrome directory={directory} route={directory.named(screen)}>
          <RootStack directory={directory} />
        </Chrome>
      </Container>
    </GoContext>
  );
}
