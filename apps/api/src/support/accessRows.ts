import { randomUUID } from 'node:crypto';

import type { AccessRow } from '../testing/accessRow';

export const rows: AccessRow[] = [
  {
    route: 'POST /support',
    request: () => ({
      body: { client_id: randomUUID(), subject: 'Codes', message: 'Where is mine?' },
    }),
    answers: { parent: 204, otherParent: 204 },
  },
];
