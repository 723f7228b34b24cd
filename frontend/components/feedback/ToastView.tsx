import { SECOND } from '@equestrian/core/time/durations';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToast } from '../../store/toast';
import { Button } from '../primitives/Button';
import { SHADOWS } from '../theme/palette';
import { space } from '../theme/scales';
import { Banner } from './Banner';

// Clear of the tab bar and of a page's sticky bar.
const LIFT = 92;

export function ToastView(): ReactNode {
  const toast = useToast((state) => state.toast);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, (toast.action || toast.tone === 'error' ? 8 : 4) * SECOND);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone, action } = toast;
  const act = (): void => {
    dismissToast();
    action?.onPress();
  };
  return (
    <View style={[styles.place, !action && styles.untouchable, { bottom: bottom + LIFT }]}>
      <Banner tone={tone} title={message} style={styles.toast}>
        {action && <Button label={action.label} size="small" onPress={act} />}
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  untouchable: { pointerEvents: 'none' },
  toast: { width: '100%', maxWidth: 480, boxShadow: SHADOWS.raised },
});
