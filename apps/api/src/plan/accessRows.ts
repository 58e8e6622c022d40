import type { AccessRow } from '../testing/accessRow';

const answers = { parent: 200, otherParent: 200 };

export const rows: AccessRow[] = [
  { route: 'GET /plan', answers },
  { route: 'POST /plan/purchase', answers },
];
