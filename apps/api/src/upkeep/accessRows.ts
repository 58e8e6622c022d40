import { everyone, type AccessRow } from '../testing/accessRow';

export const rows: AccessRow[] = [
  { route: 'GET /health', answers: everyone(200) },
  { route: 'GET /openapi.json', answers: everyone(200) },
];
