import type { NearMatch, NearMatchAnswers } from '@equestrian/core/api/imports';
import type { ReactNode } from 'react';
import { Choices } from '../../primitives/Choices';
import { Column } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { space } from '../../theme/scales';

type Answer = NearMatchAnswers[string];

const OPTIONS = [
  { value: 'same', label: 'The same ride', description: 'Correct the spelling. The ride keeps its score sheets.' },
  { value: 'different', label: 'A different ride', description: 'Add it, and keep the one that is already entered.' },
] as const;

interface QuestionProps {
  question: NearMatch;
  answer: Answer | undefined;
  onAnswer: (answer: Answer) => void;
}

export function NearMatchQuestion({
  question: { inFile, inEvent, classNames },
  answer,
  onAnswer,
}: QuestionProps): ReactNode {
  const listed = `${inFile.riderName} on ${inFile.horseName}`;
  return (
    <Column style={{ padding: space.lg }}>
      <Text>
        The file has <Text variant="strong">{listed}</Text> in {classNames.join(' and ')}. The event already has{' '}
        <Text variant="strong">{`${inEvent.riderName} on ${inEvent.horseName}`}</Text>.
      </Text>
      <Choices<Answer> hideLabel label={listed} layout="list" options={OPTIONS} value={answer} onChange={onAnswer} />
    </Column>
  );
}
