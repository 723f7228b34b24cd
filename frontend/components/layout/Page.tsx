import { useNavigation } from '@react-navigation/native';
import { use, useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RefreshReads } from '../../hooks/useWrite';
import { SettingContext } from '../../navigation/useGo';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { Row } from '../primitives/Stack';
import { size, space } from '../theme/scales';
import { themedStyles, useIsWide } from '../theme/useTheme';
import { PageHeader, type PageHeaderProps } from './PageHeader';

interface PageProps extends PageHeaderProps {
  /** A bar that stays at the bottom, for the page's main action. */
  footer?: ReactNode;
  /** For forms and reading. */
  narrow?: boolean;
  /** False when the content scrolls itself, as a FlashList does. */
  scroll?: boolean;
  /** For a screen that can do more offline than show what was last loaded. */
  offlineMessage?: string;
  children?: ReactNode;
}

/** A signed-in screen: header, Offline banner, content and sticky bar, clear of the notch and the keyboard. */
export function Page({ footer, narrow, scroll = true, offlineMessage, children, ...header }: PageProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { role, isDestination } = use(SettingContext);
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const refreshReads = use(RefreshReads);
  const [isRefreshing, setRefreshing] = useState(false);

  useEffect(() => navigation.setOptions({ title: header.title }), [navigation, header.title]);

  function refresh(): void {
    setRefreshing(true);
    void refreshReads().then(() => setRefreshing(false));
  }

  const maxWidth = narrow ? size.narrowContent : size.content;
  const homeBar = isDestination && !isWide ? 0 : insets.bottom;
  const content = [styles.content, { maxWidth, paddingBottom: (scroll ? space.xxl : 0) + (footer ? 0 : homeBar) }];
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={isWide && role === 'rider' ? insets.top + size.topBar : 0}
      style={[styles.page, { paddingLeft: isWide && role !== 'rider' ? 0 : insets.left, paddingRight: insets.right }]}
    >
      <PageHeader {...header} maxWidth={maxWidth} />
      <OfflineBanner
        message={
          offlineMessage ??
          (role === 'judge'
            ? 'Judging carries on. Sheets are sent when the signal returns.'
            : 'Showing what was last loaded. Changes need a connection.')
        }
      />
      {scroll ? (
        <ScrollView
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={content}
          refreshControl={
            Platform.OS === 'web' ? undefined : <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[content, styles.fill]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: homeBar }]}>
          <Row wrap justify="flex-end" style={[styles.footerContent, { maxWidth }]}>
            {footer}
          </Row>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  content: { width: '100%', alignSelf: 'center', gap: space.lg, paddingHorizontal: space.gutter, paddingTop: space.lg },
  fill: { flex: 1 },
  footer: { alignItems: 'center', borderTopWidth: 1, borderColor: colours.border, backgroundColor: colours.bar },
  footerContent: { width: '100%', paddingHorizontal: space.gutter, paddingVertical: space.md },
}));
