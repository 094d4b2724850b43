import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WishEditor } from '@/components/editor/WishEditor';

export default function NewWishRoute(): ReactElement {
  const { id, failure } = useLocalSearchParams<{ id: string; failure?: string }>();
  return <WishEditor mayBeNew id={id} failure={failure} />;
}
