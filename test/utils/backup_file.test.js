import fc from 'fast-check';
import {
  BackupError,
  parseBackup,
  serializeBackup,
} from '../../src/utils/backup_file';

const PROPERTY_OPTIONS = {seed: 20270110, numRuns: 200};
const TIME = '2027-01-02T03:04:05.000Z';
const NOTE = {
  repoId: 7,
  repoFullName: 'fabrikam/tracepoint',
  isPrivate: false,
  reason: 'for auth\nideas',
  group: 'Security',
  starredAt: TIME,
  updatedAt: TIME,
};
const BACKUP = {
  groups: ['Security'],
  notes: [NOTE],
  watchlist: [
    {
      repoFullName: 'acme/pagefold',
      repoId: null,
      addedAt: TIME,
      lastRank: 1,
      lastScore: 8.8,
    },
  ],
};
const TEXT = serializeBackup(BACKUP);

function serializeWithNote(changes) {
  return serializeBackup({...BACKUP, notes: [{...NOTE, ...changes}]});
}

test.each([
  ['as exported', TEXT],
  ['with a byte order mark', `\uFEFF${TEXT}`],
  ['with CRLF line endings', TEXT.replace(/\n/g, '\r\n')],
  ['with CRLF in a reason', serializeWithNote({reason: 'for auth\r\nideas '})],
  [
    'with a padded name',
    serializeWithNote({repoFullName: ` ${NOTE.repoFullName} `}),
  ],
  [
    'with a time zone offset',
    serializeWithNote({starredAt: '2027-01-02T04:04:05+01:00'}),
  ],
  [
    'with a duplicate group',
    serializeBackup({...BACKUP, groups: ['Security', ' SECURITY ']}),
  ],
  [
    'with a group that only a note names',
    serializeBackup({...BACKUP, groups: []}),
  ],
])('a file %s gives the clean backup', (_, text) => {
  expect(parseBackup(text)).toEqual(BACKUP);
});

test.each(
  [
    [' \n', 'The file is empty'],
    [TEXT.slice(0, 80), 'The file is not valid JSON'],
    ['null', 'The file is not a Starwake export'],
    ['{"name": "package"}', 'The file is not a Starwake export'],
    [serializeBackup({...BACKUP, version: 2}), 'comes from a newer Starwake'],
    [serializeBackup({...BACKUP, notes: {}}), 'notes must be a list'],
    [serializeBackup({...BACKUP, notes: [null]}), 'notes[0] must be an object'],
    [
      serializeBackup({...BACKUP, notes: [NOTE, NOTE]}),
      'notes[1]: fabrikam/tracepoint has a second note',
    ],
    [
      serializeWithNote({repoId: '7'}),
      'notes[0].repoId must be a positive whole number',
    ],
    [
      serializeWithNote({repoFullName: 'tracepoint'}),
      'notes[0].repoFullName must be like owner/name',
    ],
    [
      serializeWithNote({repoFullName: '../user'}),
      'notes[0].repoFullName must be like owner/name',
    ],
    [serializeWithNote({reason: 'x'.repeat(281)}), 'this one has 281'],
    [serializeWithNote({Reason: 'lost'}), '“Reason” is not a known field'],
    [
      serializeWithNote({starredAt: '01/02/2027'}),
      'notes[0].starredAt must be a time',
    ],
    [
      serializeBackup({...BACKUP, watchlist: [{}]}),
      'watchlist[0].repoFullName must be text',
    ],
  ].map(([text, message]) => [message, text]),
)('a bad file is refused with %j', (expectedMessage, text) => {
  expect(() => parseBackup(text)).toThrow(expectedMessage);
});

test('any reason within the limit survives a round trip', () => {
  const reasons = fc
    .string({unit: 'binary', maxLength: 280})
    .map(text => text.replace(/\r/g, '').trim());
  fc.assert(
    fc.property(reasons, reason => {
      expect(parseBackup(serializeWithNote({reason})).notes[0].reason).toBe(
        reason,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('any JSON value in a field is accepted or raises a BackupError', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(NOTE)),
      fc.jsonValue(),
      (field, value) => {
        try {
          return (
            parseBackup(serializeWithNote({[field]: value})).notes.length === 1
          );
        } catch (error) {
          return error instanceof BackupError;
        }
      },
    ),
    PROPERTY_OPTIONS,
  );
});
