import type { PictureName } from '@ksg/lessons';
import type { ReactElement } from 'react';

import { Drawing } from './Drawing';
import { PICTURES } from './pictures';

/** Brings every lesson picture into the bundle, so keep it out of the first screens. */
export function LessonPicture({ name, size }: { name: PictureName; size: number }): ReactElement {
  return <Drawing art={PICTURES[name]} width={size} />;
}
