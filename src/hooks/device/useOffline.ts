import { useEffect, useState } from 'react';
import { watchOffline } from '@/services/device/network';

export function useOffline(): boolean {
  const [offline, setOffline] = useState(false);
  useEffect(() => watchOffline(setOffline), []);
  return offline;
}
