import type { LinkPreview } from '@ksg/core';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { CodeForm } from '@/components/CodeForm';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useSave } from '@/hooks/useSave';
import { usePreviewKidMutation } from '@/lib/api/familyApi';
import { ApproveKid } from './ApproveKid';
import { HandOverRow } from './HandOverRow';

/** `givenCode` comes from a kid who waits on this same device. */
export function LinkChild({ givenCode }: { givenCode?: string }): ReactElement {
  const [found, setFound] = useState<{ code: string; kid: LinkPreview }>();
  const [preview] = usePreviewKidMutation();

  async function look(code: string): Promise<void> {
    setFound({ code, ...(await preview(code).unwrap()) });
  }

  const lookAtOnce = useEffectEvent(useSave(look).save);
  useEffect(() => {
    if (givenCode) void lookAtOnce(givenCode);
  }, [givenCode]);

  if (found) return <ApproveKid {...found} onBack={() => setFound(undefined)} />;
  return (
    <Screen title="Link a child" back>
      <Text tone="secondary">
        On your child’s device, open this app and choose “I’m a kid”. Then enter the code that it
        shows. A teen finds theirs under Me.
      </Text>
      <CodeForm label="Link code" initialCode={givenCode} onSubmit={look} />
      <RowGroup title="No device of their own?">
        <HandOverRow
          title="Set them up on this one"
          subtitle="Choose Add someone, then “I’m a kid”. They need no e-mail."
        />
      </RowGroup>
    </Screen>
  );
}
