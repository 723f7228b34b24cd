import type { Club } from '@equestrian/core/api/sites';
import { contrast, headerColours, mix } from '@equestrian/core/sites/colours';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Tap } from '../primitives/Tap';
import { Text } from '../primitives/Text';
import { PALETTES } from '../theme/palette';
import { radius, size, space } from '../theme/scales';

export interface HeaderAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface SiteHeaderProps {
  club: Club;
  onBack: () => void;
  actions: HeaderAction[];
}

/** The app's header in the club's colour, with whichever ink reads on it. */
export function SiteHeader({ club, onBack, actions }: SiteHeaderProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const { background, text } = headerColours(club.brand);
  const isDark = contrast(background, PALETTES.light.bar) > contrast(text, PALETTES.light.bar);
  const padding = { paddingTop: top + space.sm, paddingLeft: left + space.md, paddingRight: right + space.md };

  const round = ({ icon, label, onPress }: HeaderAction): ReactNode => (
    <Tap
      key={label}
      aria-label={label}
      onPress={onPress}
      style={[styles.round, { backgroundColor: mix(background, text, 0.12) }]}
    >
      <Icon name={icon} size={22} ink={text} />
    </Tap>
  );
  return (
    <Row gap="sm" testID="site-header" style={[styles.header, padding, { backgroundColor: background }]}>
      {useIsFocused() && <StatusBar style={isDark ? 'light' : 'dark'} />}
      {round({ icon: 'arrow-back', label: 'Back', onPress: onBack })}
      <Text variant="strong" level={1} numberOfLines={2} style={[styles.title, { color: text }]}>
        {club.name}
      </Text>
      {actions.map(round)}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  title: { flex: 1, marginLeft: space.xs },
  round: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
