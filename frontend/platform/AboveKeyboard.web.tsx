import { useEffect, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** Safari lays its keyboard over the page and slides the page up, instead of making it shorter. */
export function AboveKeyboard({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const [covered, setCovered] = useState({ marginTop: 0, marginBottom: 0 });
  useEffect(() => {
    const measure = (): void => {
      // A page zoomed by hand is meant to be panned.
      if (visualViewport?.scale !== 1) return;
      const { offsetTop, height } = visualViewport;
      setCovered({ marginTop: offsetTop, marginBottom: Math.max(0, document.body.clientHeight - height - offsetTop) });
    };
    const stop = new AbortController();
    for (const type of ['resize', 'scroll']) visualViewport?.addEventListener(type, measure, { signal: stop.signal });
    return () => stop.abort();
  }, []);
  return <View style={[{ flex: 1 }, covered, style]}>{children}</View>;
}
