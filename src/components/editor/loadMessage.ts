import { PAGE_TEXT_FIELDS, type PageField, type WishForm } from '@/domain/draft/drafts';
import { fieldsThatDiffer } from '@/domain/draft/draftView';
import { varyingFields } from '@/domain/page/variants';
import { getDraftView, replaceFromPage } from '@/stores/edit';
import { hideMessage, showMessage, useMessageStore } from '@/stores/screen/messageStore';

const listFields = (fields: readonly PageField[]): string =>
  fields.join(', ').replace('color', 'colour');

const listWithAnd = (fields: readonly PageField[]): string =>
  listFields(fields).replace(/, (?=\w+$)/, ' and ');

/**
 * Says what a page has filled in since the form was `before`, and offers Replace where the page
 * differs from the rest. Returns a function that withdraws the message.
 */
export function showLoadMessage(id: string, before: WishForm): () => void {
  const view = getDraftView(id);
  const { fromPage, match } = view;
  const filled = PAGE_TEXT_FIELDS.filter((one) => fromPage[one] && fromPage[one] !== before[one]);
  const differing = fieldsThatDiffer(view);
  const unchosen = match ? varyingFields(match.candidates) : [];

  const sentences = [
    filled.length > 0 ? `Filled in: ${listFields(filled)}` : 'No empty field to fill',
    differing.length > 0 && `The page has another ${listWithAnd(differing)}`,
    unchosen.length > 0 && `You can choose a ${listWithAnd(unchosen)} under the price`,
  ].filter(Boolean);
  const text = sentences.join('. ') + (sentences.length > 1 ? '.' : '');
  if (differing.length === 0) showMessage(text);
  else showMessage(text, { label: 'Replace', onPress: () => replaceFromPage(id, differing) });

  const { message } = useMessageStore.getState();
  return () => {
    if (useMessageStore.getState().message === message) hideMessage();
  };
}
