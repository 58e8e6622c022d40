import type { AccessRow } from '../testing/accessRow';

export const rows: AccessRow[] = [
  {
    route: 'GET /reports',
    request: ({ owner }) => ({ url: `/reports?kid_id=${owner.id}` }),
    answers: { parent: 200 },
  },
];
