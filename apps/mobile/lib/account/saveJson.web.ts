import { MINUTE_MS } from '@ksg/core';

export async function saveJson(name: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
