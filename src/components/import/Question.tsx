import { useState, type ReactElement } from 'react';
import { Choices } from '@/components/ui/Choices';
import { CurrencySheet } from '@/components/ui/CurrencySheet';
import { Row, RowGroup } from '@/components/ui/Rows';
import type { ImportQuestion } from '@/domain/import/types';
import type { ImportPreview } from './useImportPreview';

/** Only a currency's sign has more meanings than this. */
const MOST_CHIPS = 3;

export function Question(props: {
  question: ImportQuestion;
  preview: ImportPreview;
}): ReactElement {
  const { id, text, options, answer } = props.question;
  const { choices, choose } = props.preview;
  const [picking, setPicking] = useState(false);
  const value = choices.answers[id] ?? answer;
  const pick = (picked: string): void => choose({ answers: { ...choices.answers, [id]: picked } });
  const names = Object.fromEntries(options.map((each) => [each.value, each.label]));

  if (options.length <= MOST_CHIPS)
    return (
      <Choices
        label={text}
        values={Object.keys(names)}
        names={names}
        value={value}
        onChange={pick}
      />
    );
  return (
    <>
      <RowGroup>
        <Row label={text} value={value} onPress={() => setPicking(true)} />
      </RowGroup>
      {picking && (
        <CurrencySheet
          title={text}
          value={value}
          onChoose={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
