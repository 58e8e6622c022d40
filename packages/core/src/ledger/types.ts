import type { Instant } from '../calendar';

export type EntryKind = 'saving' | 'gift' | 'take_out';
export type BadgeTier = 'bronze' | 'silver' | 'gold';

export interface Badge {
  user_id: string;
  tier: BadgeTier;
  earned_at: Instant;
}
