import type { Instant } from '@ksg/core';

export interface SupportTables {
  support_messages: {
    id: string;
    client_id: string;
    user_id: string;
    subject: string;
    message: string;
    created_at: Instant;
  };
}
