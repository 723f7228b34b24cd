import { CommonActions, StackActions, type NavigationContainerRef, type ParamListBase } from '@react-navigation/native';
import { chooseRole } from '../store/preferences';
import { showToast } from '../store/toast';
import { TABS, type Directory } from './links';
import type { Go } from './useGo';

export const reportBadLink = (): void => showToast('That link does not lead anywhere in this app.', 'error');

export function createGo(navigation: NavigationContainerRef<ParamListBase>, directory: Directory): Go {
  function open(name: string, params: object | undefined, isReplacing = false): void {
    const route = directory.named(name);
    const present = navigation.getCurrentRoute();
    if (!route) return reportBadLink();
    if (route.tab) return navigation.dispatch(CommonActions.navigate(TABS, { screen: name, params }, { pop: true }));
    if (present?.name === name && JSON.stringify(present.params) === JSON.stringify(params)) return;
    const canReplace = isReplacing && !directory.named(present?.name)?.tab;
    navigation.dispatch((canReplace ? StackActions.replace : StackActions.push)(name, params));
  }

  return {
    to: (...[name, params]) => open(name, params),
    replace: (...[name, params]) => open(name, params, true),
    backTo: (...[name, params]) => navigation.dispatch(StackActions.popTo(name, params)),
    setParams: (params) => navigation.dispatch(CommonActions.setParams(params)),
    path(path) {
      const place = directory.find(path);
      if (place) open(place.route.name, place.params);
      else reportBadLink();
    },
    home(role) {
      chooseRole(role);
      open(directory.homeOf(role), undefined);
    },
    back: () => navigation.goBack(),
  };
}
