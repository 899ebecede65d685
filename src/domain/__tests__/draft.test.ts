import { buildDraft } from '../../../dev/builders';
import { clearOutdatedSignatures, updateContent } from '../draft';

test('a change to the content clears both signatures', () => {
  const draft = buildDraft();

  const next = clearOutdatedSignatures(draft, updateContent(draft, { location: 'Bay 3' }));

  expect(next.content.signatures).toEqual([]);
});

test('moving to another stage keeps the signatures', () => {
  const draft = buildDraft();

  const next = clearOutdatedSignatures(draft, { ...draft, currentStageOrder: 2 });

  expect(next.content.signatures).toHaveLength(2);
});
