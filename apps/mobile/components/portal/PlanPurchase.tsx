import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Text } from '@/components/Text';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useSave } from '@/hooks/useSave';
import { localBilling } from '@/lib/plan/billing';
import { toast } from '@/lib/toast';

const TEST_ONLY = 'No app store is connected, so this purchase is a test and charges nothing.';

const failWith = (message: string): { onFailure: () => boolean } => ({
  onFailure: (): boolean => {
    toast.error(message);
    return true;
  },
});

export function PlanPurchase({ canBuy }: { canBuy: boolean }): ReactElement {
  const billing = localBilling(useAppDispatch());
  const [confirming, setConfirming] = useState(false);

  const purchase = useSave(async () => {
    await billing.purchaseFamilyPlan().finally(() => setConfirming(false));
    toast.success('The Family plan is on. Nothing was charged.');
  }, failWith('The purchase didn’t go through. Check your connection and try again.'));

  const restore = useSave(async () => {
    const { status } = await billing.restore();
    if (status === 'active') toast.success('Your Family plan is restored.');
    else toast.info('We found no purchase to restore.');
  }, failWith('We couldn’t check for a purchase. Check your connection and try again.'));

  function cancel(): void {
    if (purchase.saving) return;
    setConfirming(false);
    toast.info('Purchase canceled. Your plan hasn’t changed.');
  }

  return (
    <>
      {canBuy && <Button label="Buy the Family plan" onPress={() => setConfirming(true)} />}
      <Button
        variant="secondary"
        label="Restore purchase"
        loading={restore.saving}
        onPress={() => restore.save()}
      />
      <Text center variant="caption" tone="secondary">
        {TEST_ONLY}
      </Text>
      <ConfirmDialog
        visible={confirming}
        icon={BadgeCheck}
        title="Start the Family plan?"
        message={TEST_ONLY}
        confirmLabel="Make test purchase"
        cancelLabel="Cancel"
        loading={purchase.saving}
        onConfirm={() => purchase.save()}
        onCancel={cancel}
      />
    </>
  );
}
