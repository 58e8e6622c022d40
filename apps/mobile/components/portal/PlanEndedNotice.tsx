import type { ComponentProps, ReactElement } from 'react';
import { Notice } from '@/components/Notice';

type Props = Pick<ComponentProps<typeof Notice>, 'action'>;

export function PlanEndedNotice({ action }: Props): ReactElement {
  return (
    <Notice
      title="Your free month has ended"
      message="Everything is kept and lessons still work, but goals and savings can’t be added or changed."
      action={action}
    />
  );
}
