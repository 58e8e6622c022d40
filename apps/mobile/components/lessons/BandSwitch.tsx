import { BANDS, type Band } from '@ksg/core';
import type { ReactElement } from 'react';
import { bandName } from '@/components/family/bandName';
import { Segments } from '@/components/Segments';

const OPTIONS = BANDS.map((value) => ({ value, label: bandName(value) }));

export function BandSwitch(props: { value: Band; onChange: (band: Band) => void }): ReactElement {
  return <Segments label="Lessons for" options={OPTIONS} {...props} />;
}
