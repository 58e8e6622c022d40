import { toast } from '@/lib/toast';

/** The page shows its own message, which needs no permission. */
export const prepareAlerts = (): Promise<void> => Promise.resolve();

export const showAlert = async (text: string): Promise<void> => toast.info(text);
