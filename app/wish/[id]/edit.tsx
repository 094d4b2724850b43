import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WishEditor } from '@/components/editor/WishEditor';

export default function EditWishRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WishEditor id={id} />;
}
