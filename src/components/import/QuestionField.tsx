import { useState, type ReactElement } from 'react';
import { Choices } from '@/components/ui/Choices';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import type { ImportQuestion } from '@/domain/import/types';

const MOST_CHIPS = 3;

interface Props extends Omit<ImportQuestion, 'id'> {
  onAnswer: (value: string) => void;
}

/** What the text leaves open, with its likeliest answer set. */
export function QuestionField({ text, options, answer, onAnswer }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const names = Object.fromEntries(options.map(({ value, label }) => [value, label]));
  const values = Object.keys(names);
  if (values.length <= MOST_CHIPS) {
    return (
      <Choices label={text} values={values} names={names} value={answer} onChange={onAnswer} />
    );
  }
  const pick = (value: string): void => {
    setOpen(false);
    onAnswer(value);
  };
  const choices = options.map(({ value, label }) => (
    <Row key={value} label={label} chosen={value === answer} onPress={() => pick(value)} />
  ));
  return (
    <>
      <RowGroup>
        <Row label={text} value={names[answer]} onPress={() => setOpen(true)} />
      </RowGroup>
      {open && (
        <Sheet title={text} onClose={() => setOpen(false)}>
          <RowGroup>{choices}</RowGroup>
        </Sheet>
      )}
    </>
  );
}
