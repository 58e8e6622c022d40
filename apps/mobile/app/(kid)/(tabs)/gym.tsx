import type { ReactElement } from 'react';
import { LazyGym, LazyScreen } from '@/components/lessons/LazyScreen';

export default function Gym(): ReactElement {
  return (
    <LazyScreen>
      <LazyGym />
    </LazyScreen>
  );
}
