import { addPhrase } from '@equestrian/core/sheets/pencilling';
import { phrasesFor } from '@equestrian/core/sheets/phrases';
import { memo, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useJudgeHabit, useSettledState, useThisSheet } from '../../../hooks/sheet/useSheetState';
import { tick } from '../../../platform/haptics';
import { Tap } from '../../primitives/Tap';
import { Text } from '../../primitives/Text';
import { radius, size, space } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';

export function Phrases({ inOneLine }: { inOneLine: boolean }): ReactNode {
  const styles = useStyles();
  const own = useJudgeHabit('phrases');
  const movement = useSettledState(({ desk, sheet }) => sheet.test.movements.find(({ no }) => no === desk.pen.noting));
  return (
    <ScrollView
      role="group"
      aria-label="Phrases"
      horizontal={inOneLine}
      nestedScrollEnabled
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={!inOneLine && styles.port}
      contentContainerStyle={[styles.phrases, !inOneLine && styles.wrapped]}
    >
      {phrasesFor(movement, own).map((phrase) => (
        <Phrase key={phrase} phrase={phrase} />
      ))}
    </ScrollView>
  );
}

const Phrase = memo(function Phrase({ phrase }: { phrase: string }): ReactNode {
  const styles = useStyles();
  const open = useThisSheet();
  const add = (): void => {
    open.act((desk) => addPhrase(desk, phrase));
    tick();
  };
  return (
    <Tap onPress={add} style={styles.phrase}>
      <Text variant="small">{phrase}</Text>
    </Tap>
  );
});

const useStyles = themedStyles((colours) => ({
  port: { flexGrow: 1, flexBasis: 0 },
  phrases: { flexDirection: 'row', gap: 6 },
  wrapped: { flexWrap: 'wrap' },
  phrase: {
    flexGrow: 1,
    minHeight: size.target,
    paddingHorizontal: space.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
}));
