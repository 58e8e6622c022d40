import type { Band } from '@ksg/core';

export const bandName = (band: Band): string => `Ages ${band.replace('-', '–')}`;
