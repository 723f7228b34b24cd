import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { Card } from '../primitives/Card';
import { IconButton } from '../primitives/IconButton';
import { DemoMark, Logo } from '../primitives/Logo';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { SHADOWS } from '../theme/palette';
import { radius, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import { WelcomePanel } from './WelcomePanel';

const SPLIT_FROM = 960;

interface AuthPageProps {
  title: string;
  intro: string;
  /** The first screen: it has no Back button. */
  isFirst?: boolean;
  /** Goes above the card. */
  lead?: ReactNode;
  children: ReactNode;
}

export function AuthPage({ title, intro, isFirst, lead, children }: AuthPageProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const isSplit = useWindowDimensions().width >= SPLIT_FROM;
  return (
    <View role="main" style={styles.page}>
      {isSplit && <WelcomePanel />}
      <KeyboardAvoidingView behavior="padding" style={[styles.side, { paddingTop: top }]}>
        <View style={[styles.circle, styles.upperCircle]} />
        <View style={[styles.circle, styles.lowerCircle]} />
        <OfflineBanner message="Signing in needs a connection." />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scroll, { paddingBottom: bottom + space.gutter }]}
        >
          <Column gap="lg" style={styles.column}>
            <Row justify="center">
              <Logo size={56} />
              <Text variant="headline" colour="green" maxFontSizeMultiplier={1.2}>
                Equestrian
              </Text>
              <DemoMark />
            </Row>
            {lead}
            <Card variant="detail" style={styles.card}>
              <Column gap="xs">
                <Row>
                  {!isFirst && <IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />}
                  <Text variant="title" level={1} style={styles.side}>
                    {title}
                  </Text>
                </Row>
                <Text variant="small" colour="muted">
                  {intro}
                </Text>
              </Column>
              {children}
            </Card>
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, flexDirection: 'row', overflow: 'hidden', backgroundColor: colours.page },
  side: { flex: 1 },
  circle: { position: 'absolute', borderRadius: radius.pill, backgroundColor: colours.brandWash },
  upperCircle: { width: 340, height: 340, top: -130, right: -90 },
  lowerCircle: { width: 380, height: 380, bottom: -150, right: '45%' },
  scroll: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.gutter },
  column: { width: '100%', maxWidth: 440 },
  card: { boxShadow: SHADOWS.raised },
}));
