const NUMBER = String.raw`\d+(?:,\d{3})*(?:\.\d+)?`;
const FIGURE = String.raw`\$?${NUMBER}[¢%]?`;
const EQUATION = new RegExp(
  // The look-behind skips the tail of a longer sum whose start is in words.
  String.raw`(?<![-+−×÷] |[\d$.,])(${FIGURE}(?: (?:[-+−×÷]|(?<=% )of) ${FIGURE})+) (?:=|is) (${FIGURE})`,
  'g',
);
const SIGNS: Record<string, string> = { '−': '-', '×': '*', '÷': '/', of: '*' };

/** Works out `+ - * / ^` and brackets, with the usual precedence. */
export function evaluate(expression: string): number {
  const tokens = expression.match(/\d+(?:\.\d+)?|\S/g) ?? [];
  const unreadable = new Error(`Cannot read the sum "${expression}"`);
  const take = (token: string): boolean => tokens[0] === token && tokens.shift() === token;

  function operand(): number {
    if (!take('(')) return Number(tokens.shift());
    const inner = terms();
    if (!take(')')) throw unreadable;
    return inner;
  }
  function power(): number {
    const base = operand();
    return take('^') ? base ** power() : base;
  }
  function factors(): number {
    let value = power();
    for (;;) {
      if (take('*')) value *= power();
      else if (take('/')) value /= power();
      else return value;
    }
  }
  function terms(): number {
    let value = factors();
    for (;;) {
      if (take('+')) value += factors();
      else if (take('-')) value -= factors();
      else return value;
    }
  }

  const result = terms();
  if (tokens.length > 0 || !Number.isFinite(result)) throw unreadable;
  return result;
}

/** The numbers in a text as written, so "$1,250.50" is 1250.5 and "40¢" is 40. */
export function numbersIn(text: string): number[] {
  return (text.match(new RegExp(NUMBER, 'g')) ?? []).map((digits) =>
    Number(digits.replaceAll(',', '')),
  );
}

/** Equal to the nearest hundredth, which for dollars is a cent. */
export function sameFigure(a: number, b: number): boolean {
  return Math.abs(a - b) < 0.005;
}

function asExpression(prose: string): string {
  return prose
    .replace(/[$,]/g, '')
    .replace(/([\d.]+)[¢%]/g, '($1 / 100)')
    .replace(/[−×÷]|of/g, (sign) => SIGNS[sign] ?? sign);
}

/** Statements such as "3 × $2 = $7" or "10% of $50 is $6" that do not hold. */
export function falseEquationsIn(text: string): string[] {
  return [...text.matchAll(EQUATION)]
    .filter(
      ([, left = '', right = '']) =>
        !sameFigure(evaluate(asExpression(left)), evaluate(asExpression(right))),
    )
    .map(([statement]) => statement);
}

/** The fewest pieces that make the target exactly, or Infinity when none do. */
export function fewestPieces(target: number, pieces: number[]): number {
  const counts = new Map([[0, 0]]);
  // A Map's iterator also visits what is added along the way, so this searches breadth first.
  for (const [amount, count] of counts) {
    for (const next of pieces.map((piece) => amount + piece)) {
      if (next <= target && !counts.has(next)) counts.set(next, count + 1);
    }
  }
  return counts.get(target) ?? Infinity;
}
