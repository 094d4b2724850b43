import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WishDetail } from '@/components/detail/WishDetail';

export default function WishRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WishDetail id={id} />;
}
