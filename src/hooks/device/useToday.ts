import { useTodayStore } from '@/stores/screen/todayStore';
import type { Day } from '@/domain/types';

export function useToday(): Day {
  return useTodayStore((state) => state.today);
}
