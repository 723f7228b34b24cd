import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSheetState, useThisSheet } from '../../../hooks/sheet/useSheetState';
import { HardwareKeys, type KeyReceiver } from '../../../platform/HardwareKeys';
import { useQuestion } from '../../../store/confirm';
import { space } from '../../theme/scales';
import type { Layout } from '../layout';
import { CommentField } from './CommentField';
import { CommentTarget } from './CommentTarget';
import { MarkKeys } from './MarkKeys';
import { MarkTarget } from './MarkTarget';
import { PenaltyKeys } from './PenaltyKeys';
import { Phrases } from './Phrases';

/** The comment comes first, because the top of the pad is what an on-screen keyboard leaves in view. */
export function Pad({ layout, hearsKeys }: { layout: Layout; hearsKeys: boolean }): ReactNode {
  const open = useThisSheet();
  const keys = useRef<KeyReceiver>(null);
  const hasDialog = useSheetState(({ dialog }) => dialog !== null);
  const isAsking = useQuestion((question) => question.open !== null);
  const isTight = layout === 'phone' || layout === 'two panes';
  const isUpright = layout === 'upright';
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      contentContainerStyle={[
        styles.pad,
        isTight && styles.tight,
        isUpright && styles.upright,
        layout === 'two panes' && styles.keysFirst,
      ]}
    >
      {hearsKeys && !hasDialog && !isAsking && <HardwareKeys ref={keys} onKey={(key) => open.press(key)} />}
      <View role="group" aria-label="Comment" style={[styles.part, isTight ? styles.tightPart : styles.rest]}>
        <CommentTarget />
        <CommentField isShort={isTight} onDone={() => keys.current?.take()} />
        <Phrases inOneLine={isTight} />
      </View>
      <View style={[styles.part, isTight && styles.tightPart, isUpright && styles.keysBeside]}>
        <MarkTarget />
        <MarkKeys isTall={!isTight} />
        <PenaltyKeys withReview={layout === 'phone'} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, gap: space.md, padding: space.md },
  tight: { gap: space.xs, paddingHorizontal: space.sm, paddingVertical: 6 },
  upright: { flexDirection: 'row', gap: space.lg },
  keysFirst: { flexDirection: 'column-reverse' },
  part: { gap: space.sm },
  tightPart: { gap: space.xs },
  rest: { flexGrow: 1, flexShrink: 1, flexBasis: 0, minHeight: 210 },
  keysBeside: { width: 390 },
});
