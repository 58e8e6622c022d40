import type { Day, GoalStatus, GoalType, Illustration, Instant } from '@ksg/core';
import type { Generated } from 'kysely';

export interface GoalTables {
  photos: {
    id: string;
    owner_id: string;
    created_at: Instant;
    /** When an upload that no goal has taken is removed. */
    expires_at: Instant | null;
    card_jpeg: Buffer;
    full_jpeg: Buffer;
  };
  goals: {
    id: string;
    client_id: string;
    owner_id: string;
    type: GoalType;
    name: string;
    photo_id: string | null;
    illustration: Illustration;
    target_cents: number;
    target_date: Day;
    status: GoalStatus;
    reached_at: Instant | null;
    /** When the goal counted toward badges, which it does once, ever. */
    counted_at: Instant | null;
    invite_code: string | null;
    own_cents: Generated<number>;
    gift_cents: Generated<number>;
    revision: Generated<number>;
    /** The JSON of `Goal.queue_marks`. */
    queue_marks: Generated<string>;
    created_at: Instant;
  };
  /** Everyone in a group goal but its owner. */
  goal_members: {
    goal_id: string;
    user_id: string;
    status: 'joined' | 'waiting';
    joined_at: Instant;
  };
}
