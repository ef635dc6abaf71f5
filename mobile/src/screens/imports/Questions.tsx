import type {
  ImportChoices,
  ImportQuestion,
} from '@coffee-cart/core/contracts/imports';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Text } from '../../components/Text';

interface Props {
  questions: readonly ImportQuestion[];
  /** Ahead of `questions` while the file is read again. */
  answers: ImportChoices['answers'];
  onAnswer: (id: string, value: string) => void;
}

export function Questions({
  questions,
  answers,
  onAnswer,
}: Props): ReactElement[] {
  return questions.map(({ id, text, options, answer }) => (
    <Card key={id} stripe={answer ? 'success' : 'warning'}>
      <Text variant="strong">{text}</Text>
      <Chips
        label={text}
        options={options}
        value={answers?.[id] ?? answer}
        onChange={(value) => onAnswer(id, value)}
      />
    </Card>
  ));
}
