/** Lets `most` holders through at once. The others wait in order; each gets its way to step out. */
export function turns(most: number): () => Promise<() => void> {
  const waiting: (() => void)[] = [];
  let free = most;

  function stepOut(): void {
    const next = waiting.shift();
    if (next) next();
    else free++;
  }

  return async () => {
    if (free > 0) free--;
    else await new Promise<void>((resolve) => waiting.push(resolve));
    return stepOut;
  };
}
