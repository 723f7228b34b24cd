import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../primitives/IconButton';
import { Row } from '../primitives/Stack';
import { space } from '../theme/scales';

const SIDE_BY_SIDE = 1000;

export interface Panes {
  shown: 'both' | 'form' | 'preview';
  /** The button that swaps them, where only one fits. */
  swap: ReactNode;
}

export function usePanes(): Panes {
  const [isPreviewing, setPreviewing] = useState(false);
  if (useWindowDimensions().width >= SIDE_BY_SIDE) return { shown: 'both', swap: null };
  const look = isPreviewing
    ? ({ icon: 'edit', label: 'Back to editing' } as const)
    : ({ icon: 'visibility', label: 'Preview' } as const);
  return {
    shown: isPreviewing ? 'preview' : 'form',
    swap: <IconButton {...look} tone="success" onPress={() => setPreviewing(!isPreviewing)} />,
  };
}

/** A form that scrolls beside its preview. Hidden, the form keeps its place and its caret. */
export function Workbench({
  shown,
  preview,
  children,
}: Pick<Panes, 'shown'> & { preview: ReactNode; children: ReactNode }): ReactNode {
  return (
    <Row grow gap="lg" align="stretch">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.pane, shown === 'preview' && styles.hidden]}
        contentContainerStyle={styles.form}
      >
        {children}
      </ScrollView>
      {shown !== 'form' && <View style={[styles.pane, styles.form]}>{preview}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, flexBasis: 0 },
  form: { gap: space.lg, paddingBottom: space.lg },
  hidden: { display: 'none' },
});
