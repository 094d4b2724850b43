import { useState, type ReactElement } from 'react';
import { Choices } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { Row, RowGroup } from '@/components/ui/Rows';
import { SelectBox } from '@/components/ui/SelectBox';
import { Sheet } from '@/components/ui/Sheet';
import type { Question } from '@/domain/import/types';
import type { ImportPreview } from '@/hooks/useImportPreview';

const MOST_CHIPS = 2;

interface Props {
  question: Question;
  answer: string;
  onAnswer: (value: string) => void;
}

function QuestionField({ question: { text, options }, answer, onAnswer }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const names = Object.fromEntries(options.map(({ value, label }) => [value, label]));
  if (options.length <= MOST_CHIPS) {
    return (
      <Choices
        label={text}
        values={Object.keys(names)}
        names={names}
        value={answer}
        onChange={onAnswer}
      />
    );
  }
  const pick = (value: string): void => {
    setOpen(false);
    onAnswer(value);
  };
  return (
    <Field label={text}>
      <SelectBox label={text} value={names[answer] ?? answer} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={text} onClose={() => setOpen(false)}>
          <RowGroup>
            {options.map(({ value, label }) => (
              <Row
                key={value}
                label={label}
                chosen={value === answer}
                onPress={() => pick(value)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Field>
  );
}

/** What the text leaves open, each with its likeliest answer set. */
export function Questions({
  preview: { outcome, choices, choose },
}: {
  preview: ImportPreview;
}): ReactElement {
  return (
    <>
      {outcome?.questions.map((question) => (
        <QuestionField
          key={question.id}
          question={question}
          answer={choices.answers[question.id] ?? question.answer}
          onAnswer={(value) => choose({ answers: { ...choices.answers, [question.id]: value } })}
        />
      ))}
    </>
  );
}
