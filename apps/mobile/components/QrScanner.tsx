import ScanLine from 'lucide-react-native/icons/scan-line';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { haptics } from '@/lib/haptics';
import { Button } from './Button';
import { CrashBoundary } from './CrashBoundary';
import { LoadingState } from './LoadingState';
import { Sheet } from './Sheet';

const QrViewfinder = lazy(() => import('./QrViewfinder'));

/** A button that opens the camera, and reports the first of our codes that it sees. */
export function QrScanner({ onCode }: { onCode: (code: string) => void }): ReactElement {
  const [open, setOpen] = useState(false);

  function start(): void {
    Keyboard.dismiss();
    setOpen(true);
  }

  function finish(code: string): void {
    haptics.success();
    setOpen(false);
    onCode(code);
  }

  return (
    <>
      <Button variant="secondary" icon={ScanLine} label="Scan the QR code" onPress={start} />
      <Sheet visible={open} title="Scan the QR code" onClose={() => setOpen(false)}>
        <CrashBoundary>
          <Suspense fallback={<LoadingState />}>
            {open && <QrViewfinder onCode={finish} />}
          </Suspense>
        </CrashBoundary>
      </Sheet>
    </>
  );
}
