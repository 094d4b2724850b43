import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WishlistView } from '@/components/browse/WishlistView';

export default function ListRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WishlistView viewId={id} />;
}
