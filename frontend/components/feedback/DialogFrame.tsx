import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { IconButton, OnGreenHeader } from '../primitives/IconButton';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { SHADOWS } from '../theme/palette';
import { radius, space } from '../theme/scales';
import { themedStyles, useIsWide } from '../theme/useTheme';

export interface DialogFrameProps {
  title: string;
  onClose: () => void;
  /** Buttons, which stay in view while the content scrolls. */
  footer?: ReactNode;
  maxWidth?: number;
  children?: ReactNode;
}

/** Centred on a wide screen, and a bottom sheet on a phone. */
export function DialogFrame({
  title,
  onClose,
  footer,
  maxWidth = 520,
  children,
  overlay,
}: DialogFrameProps & { overlay?: ReactNode }): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const animation = useReducedMotion() ? 'none' : 'fade';
  const shape = isWide ? [styles.centred, { maxWidth }] : { paddingBottom: insets.bottom };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={animation}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <OnGreenHeader value={false}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, isWide && styles.wideScrim, { paddingTop: insets.top + space.xl }]}
        >
          <View
            aria-hidden
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View style={[styles.panel, shape]} onAccessibilityEscape={onClose}>
            <Row style={styles.header}>
              <Text variant="title" level={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {!!footer && (
              <Row wrap justify="flex-end" style={styles.footer}>
                {footer}
              </Row>
            )}
          </View>
        </KeyboardAvoidingView>
        {overlay}
      </OnGreenHeader>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colours.scrim },
  wideScrim: { justifyContent: 'center', paddingHorizontal: space.xl },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: radius.detail,
    borderTopRightRadius: radius.detail,
    backgroundColor: colours.bar,
    boxShadow: SHADOWS.raised,
  },
  centred: { borderRadius: radius.detail, marginBottom: space.xl },
  header: { padding: space.gutter, paddingBottom: space.sm },
  title: { flex: 1 },
  content: { gap: space.lg, padding: space.gutter, paddingTop: space.xs },
  footer: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.lg,
    borderTopWidth: 1,
    borderColor: colours.border,
  },
}));
