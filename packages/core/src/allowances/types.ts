import type { Day, Instant } from '../calendar';

export type AllowanceCadence = 'weekly' | 'monthly';
export type PromiseStatus = 'open' | 'kept' | 'cancelled';

export interface AllowanceTerms {
  amount_cents: number;
  cadence: AllowanceCadence;
  next_due: Day;
}
export interface PromiseTerms {
  description: string;
  amount_cents: number;
  due_date: Day | null;
}
export type ForKid<Terms> = Terms & { client_id: string; kid_id: string };
export type AllowanceChanges = Partial<AllowanceTerms & { active: boolean }>;
export type PromiseChanges = Partial<PromiseTerms & { status: PromiseStatus }>;

export interface Allowance extends AllowanceTerms {
  id: string;
  kid_id: string;
  active: boolean;
}

/** One due date, with the amount that was in force on it. */
export interface AllowanceLog {
  id: string;
  kid_id: string;
  due_date: Day;
  amount_cents: number;
  paid_at: Instant | null;
}

export interface MoneyPromise extends PromiseTerms {
  id: string;
  kid_id: string;
  status: PromiseStatus;
}

export interface AllowanceBook {
  allowances: Allowance[];
  logs: AllowanceLog[];
  promises: MoneyPromise[];
}
