import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { isActive } from '@/domain/wish/status';
import { countWishes, quoted } from '@/domain/text/text';
import type { Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { removeWishes, setStatuses } from '@/stores/actions/batchActions';

const NAMED = 3;

interface Props {
  wishes: readonly Wish[];
  /** How many of them the tab, the search or the filters hide. */
  hidden: number;
  onClose: () => void;
}

export function DeleteSheet({ wishes, hidden, onClose }: Props): ReactElement {
  const locale = deviceLocale();
  const count = countWishes(wishes.length, locale);
  const names = wishes.slice(0, NAMED).map(({ name }) => quoted(name));
  const more =
    wishes.length > NAMED ? ` and ${(wishes.length - NAMED).toLocaleString(locale)} more` : '';
  const pausable = wishes.filter(({ status }) => isActive(status));
  return (
    <Sheet title={`Delete ${count}?`} onClose={onClose}>
      <Text>{`${names.join(', ')}${more}. Deleted wishes can't be brought back.`}</Text>
      {hidden > 0 && (
        <Notice
          text={`${hidden.toLocaleString(locale)} of them ${hidden === 1 ? 'is' : 'are'} hidden by the tab, search or filters.`}
        />
      )}
      {pausable.length > 0 && (
        <Button
          label="Pause instead"
          onPress={() => {
            onClose();
            void setStatuses(pausable, 'paused');
          }}
        />
      )}
      <Button
        kind="danger"
        label={`Delete ${count}`}
        onPress={() => {
          onClose();
          void removeWishes(wishes);
        }}
      />
      <Button kind="outlined" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
