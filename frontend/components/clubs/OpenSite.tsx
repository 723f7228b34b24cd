import type { Club } from '@equestrian/core/api/sites';
import { StackActions, useNavigation, usePreventRemove, type NavigationProp } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAskToJoin } from '../../hooks/clubs/useClubs';
import { useVisit } from '../../hooks/clubs/useVisit';
import { useEditableSites } from '../../hooks/website/useEditableSites';
import { useGo } from '../../navigation/useGo';
import { confirm } from '../../store/confirm';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { useColours } from '../theme/useTheme';
import { SiteHeader, type HeaderAction } from './SiteHeader';
import { VisitView } from './VisitView';

/** The header's Back, Android's, a swipe on iOS and the browser's. */
const GOING_BACK = ['GO_BACK', 'POP'];
const CLOSE = StackActions.pop();

export function OpenSite({ club, routePath = '/' }: { club: Club; routePath: string | undefined }): ReactNode {
  const go = useGo();
  const navigation = useNavigation<NavigationProp<Record<string, { path?: string }>>>();
  const [visit, tell] = useVisit(club.id, routePath);
  const join = useAskToJoin();
  const mayEdit = useEditableSites().some(({ id }) => id === club.id);
  const { bottom } = useSafeAreaInsets();
  const backgroundColor = useColours().page;
  const canWalkBack = visit.trail.length > 0 && visit.phase === 'showing';

  usePreventRemove(canWalkBack, ({ data: { action } }) => {
    if (GOING_BACK.includes(action.type) && action.payload !== CLOSE.payload) tell({ type: 'back' });
    else navigation.dispatch(action);
  });

  // The screen's address follows the page, so that reloading the app comes back to it.
  useEffect(() => {
    if (visit.path !== routePath) navigation.setParams({ path: visit.path === '/' ? undefined : visit.path });
  }, [navigation, visit.path, routePath]);
  useEffect(() => navigation.setOptions({ title: club.name }), [navigation, club.name]);

  const shownStanding = useRef(club.standing);
  const reload = useEffectEvent(() => tell({ type: 'retry' }));
  useEffect(() => {
    if (shownStanding.current !== club.standing) reload();
    shownStanding.current = club.standing;
  }, [club.standing]);

  async function askToJoin(): Promise<void> {
    const message = 'The club will see your name and email address. Members can read its members-only pages and files.';
    if (await confirm({ title: `Join ${club.name}?`, message, confirmLabel: 'Ask to join' })) join.send(club.id);
  }

  const actions: (HeaderAction | false)[] = [
    mayEdit && { icon: 'edit', label: 'Edit this site', onPress: () => go.to('Website', { orgId: club.id }) },
    !mayEdit &&
      club.standing === 'visitor' &&
      !join.disabled && { icon: 'person-add', label: 'Join this club', onPress: askToJoin },
    { icon: 'refresh', label: 'Reload', onPress: () => tell({ type: 'retry' }) },
    canWalkBack && { icon: 'close', label: 'Close the site', onPress: () => navigation.dispatch(CLOSE) },
  ];
  return (
    <View role="main" style={{ flex: 1, paddingBottom: bottom, backgroundColor }}>
      <SiteHeader club={club} onBack={go.back} actions={actions.filter((action) => !!action)} />
      <OfflineBanner message="Other pages will open when the signal returns." />
      <VisitView club={club} visit={visit} tell={tell} />
    </View>
  );
}
