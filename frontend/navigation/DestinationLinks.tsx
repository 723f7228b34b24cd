import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from '../components/primitives/Icon';
import { Tap } from '../components/primitives/Tap';
import { Text } from '../components/primitives/Text';
import type { TextVariant } from '../components/theme/typography';
import { useRole } from '../hooks/useRole';
import type { Directory } from './links';
import { useGo } from './useGo';

export interface BarProps {
  directory: Directory;
  active: string | undefined;
}

interface LinksProps extends BarProps {
  style: StyleProp<ViewStyle>;
  activeStyle: StyleProp<ViewStyle>;
  variant?: TextVariant;
}

/** The present role's destinations, for the bottom tabs, the top bar and the sidebar alike. */
export function DestinationLinks({ directory, active, style, activeStyle, variant = 'label' }: LinksProps): ReactNode {
  const go = useGo();
  return directory.destinationsOf(useRole()).map(({ name, tab }) => {
    const isActive = name === active;
    const colour = isActive ? 'green' : 'muted';
    return (
      <Tap
        key={name}
        role="link"
        aria-current={isActive ? 'page' : undefined}
        accessibilityState={{ selected: isActive }}
        onPress={() => go.to(name)}
        style={[style, isActive && activeStyle]}
      >
        <Icon name={tab.icon} size={22} colour={colour} />
        <Text variant={variant} colour={colour} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {tab.label}
        </Text>
      </Tap>
    );
  });
}
