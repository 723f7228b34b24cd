import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Bell } from '../components/layout/Bell';
import { RoleSwitcher } from '../components/layout/RoleSwitcher';
import { DemoMark, Wordmark } from '../components/primitives/Logo';
import { Column, Row } from '../components/primitives/Stack';
import { radius, size, space } from '../components/theme/scales';
import { themedStyles, useIsWide } from '../components/theme/useTheme';
import { useRole } from '../hooks/useRole';
import { DestinationLinks, type BarProps } from './DestinationLinks';
import type { Directory } from './links';
import type { ListedRoute } from './routes/types';

interface ChromeProps {
  directory: Directory;
  route: ListedRoute | undefined;
  children: ReactNode;
}

/** On a wide screen, a rider's top bar or the staff sidebar. It stays put while pages come and go. */
export function Chrome({ directory, route, children }: ChromeProps): ReactNode {
  const isRider = useRole() === 'rider';
  const Bar = isRider ? TopBar : Sidebar;
  const hasBar = useIsWide() && route && !route.fullScreen;
  return (
    <View style={{ flex: 1, flexDirection: isRider ? 'column' : 'row' }}>
      {hasBar && <Bar directory={directory} active={route.under ?? route.name} />}
      <View style={{ flex: 1 }}>{children}</View>
    </View>
  );
}

function TopBar(props: BarProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View role="banner" style={[styles.topBar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <Row justify="space-between" style={styles.topContent}>
        <Wordmark />
        <Row role="navigation" gap="none" style={{ flexShrink: 1 }}>
          <DestinationLinks {...props} style={[styles.link, styles.topLink]} activeStyle={styles.active} />
        </Row>
        <Row gap="sm">
          <DemoMark />
          <Bell />
        </Row>
      </Row>
    </View>
  );
}

function Sidebar(props: BarProps): ReactNode {
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.sidebar, { paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}>
      <ScrollView contentContainerStyle={styles.sideContent}>
        <Row wrap justify="space-between" gap="sm" style={styles.sideBrand}>
          <Wordmark />
          <DemoMark />
        </Row>
        <Column gap="xs" style={{ flexGrow: 1 }}>
          <DestinationLinks {...props} variant="strong" style={styles.link} activeStyle={styles.active} />
        </Column>
        <RoleSwitcher compact />
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  topBar: { alignItems: 'center', borderBottomWidth: 1, borderColor: colours.border, backgroundColor: colours.bar },
  topContent: { width: '100%', maxWidth: size.content, minHeight: size.topBar, paddingHorizontal: space.gutter },
  sidebar: { width: size.sidebar, borderRightWidth: 1, borderColor: colours.border, backgroundColor: colours.bar },
  sideContent: { flexGrow: 1, gap: space.lg, padding: space.md },
  sideBrand: { minHeight: 52, paddingLeft: space.sm },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.button,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  topLink: { flexShrink: 1, gap: 6, minHeight: size.target },
  active: { backgroundColor: colours.greenTint },
}));
