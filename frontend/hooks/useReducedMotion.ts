import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

// The answer comes late, so each new dialog starts from the last one.
let lastKnown = true;

export function useReducedMotion(): boolean {
  const [isReduced] = useState(lastKnown);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((answer) => (lastKnown = answer));
  }, []);
  return isReduced;
}
