import type { Band } from '@ksg/core';
import type { Choice, Question } from '@ksg/lessons';
import { useState, type ReactElement } from 'react';
import { Text } from '@/components/Text';
import { COACH_LINES } from '@/lib/lessons/coachLines';
import { QUESTIONS_ASKED, shuffled } from '@/lib/lessons/place';
import { Option } from './Option';
import { verdict, type Reply } from './ReplyPanel';
import { Step } from './Step';

type Props = { question: Question; band: Band; left: number; onNext: (right: boolean) => void };

export function QuestionStep({ question, band, left, onNext }: Props): ReactElement {
  const [choices] = useState(() => shuffled([question.right, ...question.wrong]));
  const [answer, setAnswer] = useState<Reply & { choice: Choice }>();

  function pick(choice: Choice): void {
    const right = choice === question.right;
    const text = right ? choice.why : `${choice.why} ${COACH_LINES[band].again}`;
    setAnswer({ ...verdict(band, right, text), choice });
  }

  return (
    <Step
      card={{ say: question.ask, mood: 'thinking' }}
      band={band}
      alsoRead={answer ? [] : choices.map(({ text }) => text)}
      reply={answer}
      done={!!answer}
      onNext={() => onNext(!!answer?.right)}
    >
      <Text variant="overline">{`Question ${QUESTIONS_ASKED - left + 1} of ${QUESTIONS_ASKED}`}</Text>
      {choices.map((choice) => (
        <Option
          key={choice.text}
          label={choice.text}
          picture={choice.picture}
          mark={answer?.choice !== choice ? undefined : answer.right ? 'right' : 'wrong'}
          disabled={!!answer}
          onPress={() => pick(choice)}
        />
      ))}
    </Step>
  );
}
