import type { ChooseCard } from '@ksg/lessons';
import { useState, type ReactElement } from 'react';
import { Text } from '@/components/Text';
import { Option } from '../player/Option';
import { Step, type CardProps } from '../player/Step';

export function ChooseStep(props: CardProps<ChooseCard>): ReactElement {
  const { options } = props.card;
  const [chosen, setChosen] = useState<ChooseCard['options'][number]>();
  return (
    <Step
      {...props}
      alsoRead={chosen ? [] : options.map(({ label }) => label)}
      reply={chosen && { text: chosen.outcome, mood: chosen.mood }}
      done={!!chosen}
    >
      <Text variant="overline">{chosen ? 'Try another, or go on' : 'Pick one and see'}</Text>
      {options.map((option) => (
        <Option
          key={option.label}
          label={option.label}
          picture={option.picture}
          mark={option === chosen ? 'chosen' : undefined}
          onPress={() => setChosen(option)}
        />
      ))}
    </Step>
  );
}
