export interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
  transform?: string;
}

/** Shapes in painting order, back to front. */
export type Art = Shape | Art[];

export function flatten(art: Art): Shape[] {
  return Array.isArray(art) ? art.flatMap(flatten) : [art];
}

export function fill(color: string, d: string): Shape {
  return { d, fill: color };
}

export function line(color: string, width: number, d: string): Shape {
  return { d, fill: 'none', stroke: color, strokeWidth: width };
}

/** A filled outline whose corners are rounded by `radius`. */
export function soft(color: string, radius: number, d: string): Shape {
  return { d, fill: color, stroke: color, strokeWidth: radius * 2 };
}

function ellipsePath(x: number, y: number, rx: number, ry: number): string {
  return `M${x - rx} ${y}A${rx} ${ry} 0 0 0 ${x + rx} ${y}A${rx} ${ry} 0 0 0 ${x - rx} ${y}Z`;
}

export function oval(color: string, x: number, y: number, rx: number, ry: number): Shape {
  return fill(color, ellipsePath(x, y, rx, ry));
}

export function dot(color: string, x: number, y: number, radius: number): Shape {
  return oval(color, x, y, radius, radius);
}

export function ring(color: string, width: number, x: number, y: number, radius: number): Shape {
  return line(color, width, ellipsePath(x, y, radius, radius));
}

export function box(color: string, x: number, y: number, w: number, h: number, r = 0): Shape {
  const corner = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  const [across, down] = [w - 2 * r, h - 2 * r];
  return fill(
    color,
    `M${x + r} ${y}h${across}${corner(r, r)}v${down}${corner(-r, r)}` +
      `h${-across}${corner(-r, -r)}v${-down}${corner(r, -r)}Z`,
  );
}

export function star(color: string, x: number, y: number, radius: number): Art {
  const points = 'M0-10 3.1-4.3 9.5-3.1 5 1.6 5.9 8.1 0 5.3-5.9 8.1-5 1.6-9.5-3.1-3.1-4.3Z';
  return place(x, y, radius / 11, soft(color, 1.2, points));
}

export function sparkle(color: string, x: number, y: number, radius: number): Art {
  return place(x, y, radius / 10, fill(color, 'M0-10Q2-2 10 0Q2 2 0 10Q-2 2-10 0Q-2-2 0-10Z'));
}

function transformed(transform: string, art: Art): Art {
  return flatten(art).map((shape) => ({
    ...shape,
    transform: shape.transform ? `${transform} ${shape.transform}` : transform,
  }));
}

/** Scales the art, then moves its origin to (x, y). */
export function place(x: number, y: number, scale: number, art: Art): Art {
  return transformed(`translate(${x} ${y}) scale(${scale})`, art);
}

export function turn(degrees: number, x: number, y: number, art: Art): Art {
  return transformed(`rotate(${degrees} ${x} ${y})`, art);
}

export function flip(axisX: number, art: Art): Art {
  return transformed(`translate(${axisX * 2} 0) scale(-1 1)`, art);
}

/** The art and its mirror image. */
export function pair(axisX: number, art: Art): Art {
  return [art, flip(axisX, art)];
}

export function fade(opacity: number, art: Art): Art {
  return flatten(art).map((shape) => ({ ...shape, opacity }));
}
