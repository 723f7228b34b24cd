import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheetState } from '../../hooks/sheet/useSheetState';
import { useQuestion } from '../../store/confirm';

const DOUBLE_TAP_MS = 400;

/**
 * The pad appears under the finger that opened the sheet or closed a dialog. This takes the second half of a double tap,
 * which would otherwise give the rider a mark or a penalty that nobody called.
 */
export function TapShield(): ReactNode {
  const hasDialog = useSheetState(({ dialog }) => dialog !== null);
  const isAsking = useQuestion(({ open }) => open !== null);
  return !hasDialog && !isAsking && <BriefCover />;
}

function BriefCover(): ReactNode {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp && <View aria-hidden style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />;
}
