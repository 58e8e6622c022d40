import { randomUUID } from 'node:crypto';

import type { AccessRow } from '../testing/accessRow';

export const rows: AccessRow[] = [
  { route: 'GET /notices', answers: { parent: 200, otherParent: 200 } },
  {
    route: 'POST /notices/read',
    request: () => ({ body: { ids: [randomUUID()] } }),
    answers: { parent: 204, otherParent: 204 },
  },
];
