import { latestRevision } from '@demilune/core/records';
import { simulate } from '../testing/simulation';

let mockMerge = null;

jest.mock('../../../../core/src/records/merge.js', () => {
  const actual = jest.requireActual('../../../../core/src/records/merge.js');
  const mergeCopies = (a, b) => mockMerge?.(a, b, actual.mergeCopies) ?? actual.mergeCopies(a, b);
  return { ...actual, mergeCopies };
});

/** Format 1's rule: of two live copies the later wins, whole. */
function laterCopyWins(a, b, mergeCopies) {
  if (a.deleted || b.deleted || latestRevision(a) === latestRevision(b)) return undefined;
  const [earlier, later] = latestRevision(a) < latestRevision(b) ? [a, b] : [b, a];
  return mergeCopies(later, { ...earlier, rev: '0000000000-00000000', edits: undefined });
}

afterEach(() => {
  mockMerge = null;
});

test('all that she did on three phones survives a bad network, wrong clocks and kills', async () => {
  const counts = await simulate({ runs: 30 });
  for (const event of [
    'messages dropped',
    'messages reordered',
    'requests repeated',
    'kills between two writes',
    'other edits',
    'changes of settings',
  ])
    expect(counts[event]).toBeGreaterThan(30);
  expect(counts['photos uploaded']).toBeGreaterThan(10);
});

test('the same runs lose an edit if a later copy wins whole', async () => {
  mockMerge = laterCopyWins;
  await expect(simulate({ runs: 30, shrinks: false })).rejects.toMatchObject({
    cause: { message: expect.stringMatching(/her edit of \w+ in \d+ is lost/) },
  });
});
