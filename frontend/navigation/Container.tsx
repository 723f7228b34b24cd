import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import type { ComponentProps, ReactNode, Ref } from 'react';
import { useColours, useScheme } from '../components/theme/useTheme';

type Props = Omit<ComponentProps<typeof NavigationContainer<ParamListBase>>, 'linking' | 'ref'> & {
  ref?: Ref<NavigationContainerRef<ParamListBase>>;
  links: NonNullable<ComponentProps<typeof NavigationContainer<ParamListBase>>['linking']>['config'];
};

// Links from outside are handled by the app, since one may have to wait for sign-in.
const OWN_LINK_HANDLING = { prefixes: [], getInitialURL: () => null, subscribe: () => undefined };

/** Navigation in our colours, which keeps the browser's address, title and Back button in step. */
export function Container({ links, ...props }: Props): ReactNode {
  const { page, bar, text, border, green } = useColours();
  const colors = { ...DefaultTheme.colors, background: page, card: bar, text, border, primary: green };
  return (
    <NavigationContainer
      {...props}
      theme={{ ...DefaultTheme, dark: useScheme() === 'dark', colors }}
      linking={{ ...OWN_LINK_HANDLING, config: links }}
      documentTitle={{ formatter: (options) => (options?.title ? `${options.title} · Equestrian` : 'Equestrian') }}
    />
  );
}
