import type { Instant, NoticeKind } from '@ksg/core';

export interface PortalTables {
  notices: {
    id: string;
    parent_id: string;
    /** The person whom the text names. The notice is erased with them. */
    about_id: string;
    kind: NoticeKind;
    text: string;
    /** The goal to open, which may since have been deleted. */
    goal_id: string | null;
    created_at: Instant;
    read_at: Instant | null;
  };
}
