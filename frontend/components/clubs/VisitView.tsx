import type { Club } from '@equestrian/core/api/sites';
import { clubPath } from '@equestrian/core/sites/addresses';
import type { BridgeMessage } from '@equestrian/core/sites/bridge';
import { pathOnServer, placeInClub, readBridgeMessage } from '@equestrian/core/sites/links';
import type { Visit, VisitEvent } from '@equestrian/core/sites/visit';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { checkConnection } from '../../hooks/useConnection';
import { useGo } from '../../navigation/useGo';
import { openOutside } from '../../platform/outsideLinks';
import { SERVER_URL } from '../../platform/serverAddress';
import { SiteFrame } from '../../platform/SiteFrame';
import { EmptyState, ErrorState } from '../feedback/EmptyState';
import { size, space } from '../theme/scales';
import { useColours } from '../theme/useTheme';

const SPINNER_DELAY = 500;

interface VisitViewProps {
  club: Club;
  visit: Visit;
  tell: (event: VisitEvent) => void;
}

/** The site's pages, or what stands in their place. Nothing is shown until a page says that it is signed in. */
export function VisitView({ club, visit: { phase, pass, jump, problem }, tell }: VisitViewProps): ReactNode {
  const go = useGo();

  function follow(message: BridgeMessage | null): void {
    if (message?.type === 'page') tell(message);
    if (message?.type === 'refused') tell({ type: 'trouble' });
    if (message?.type === 'screen') go.path(message.path);
    if (message?.type === 'outside') openOutside(message.url);
    if (message?.type === 'document')
      go.to('Document', { path: `/api/site-files/${message.id}`, title: message.title });
  }

  function leave(url: string): void {
    const path = pathOnServer(url, SERVER_URL);
    if (path) go.path(path);
    else openOutside(url);
  }

  function noteTrouble(url = ''): void {
    const wanted = url === pass?.url ? null : placeInClub(pathOnServer(url, SERVER_URL) ?? '');
    tell({ type: 'trouble', path: wanted?.slug === club.slug ? wanted.path : undefined });
  }

  if (phase === 'offline' || phase === 'failed') {
    return (
      <View style={styles.notice}>
        {problem ? (
          <ErrorState title="This site did not open" message={problem} onRetry={() => tell({ type: 'retry' })} />
        ) : (
          <EmptyState
            icon="cloud-off"
            tone="warning"
            title="Club sites need a connection"
            message="This page will open by itself when you are back online."
            action={{ label: 'Retry', icon: 'refresh', variant: 'tinted', onPress: checkConnection }}
          />
        )}
      </View>
    );
  }
  const isShowing = phase === 'showing';
  return (
    <View style={styles.fill}>
      {pass && (
        <View key={pass.id} aria-hidden={!isShowing} style={[styles.fill, !isShowing && styles.unseen]}>
          <SiteFrame
            title={`${club.name} website`}
            url={pass.url}
            jumpTo={jump && SERVER_URL + clubPath(club.slug, jump.path)}
            onMessage={(text) => follow(readBridgeMessage(text))}
            onLeave={leave}
            onTrouble={noteTrouble}
            onCrash={() => tell({ type: 'crashed', at: Date.now() })}
          />
        </View>
      )}
      {!isShowing && <LateSpinner />}
    </View>
  );
}

/** Held back, so that a quick opening has no flash of it. */
function LateSpinner(): ReactNode {
  const { brand } = useColours();
  const [isLate, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), SPINNER_DELAY);
    return () => clearTimeout(timer);
  }, []);
  return (
    isLate && (
      <ActivityIndicator aria-label="Opening the site" size="large" color={brand} style={StyleSheet.absoluteFill} />
    )
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unseen: { opacity: 0 },
  notice: { width: '100%', maxWidth: size.narrowContent, alignSelf: 'center', padding: space.gutter },
});
