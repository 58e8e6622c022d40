import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { KidHome } from '@/components/goals/home/KidHome';

export default function HomeScreen(): ReactElement {
  return <KidHome live={useIsFocused()} />;
}
