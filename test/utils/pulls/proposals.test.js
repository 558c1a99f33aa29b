import {getProposedText, splitHead} from '../../../src/utils/pulls/proposals';

test.each([
  ['fix/typo', {owner: 'acme', branch: 'fix/typo'}],
  ['newcomer:fix/typo', {owner: 'newcomer', branch: 'fix/typo'}],
])('the head %s is split', (head, expected) => {
  expect(splitHead(head, 'acme')).toEqual(expected);
});

test.each([
  [['Fix a typo'], '', {title: 'Fix a typo', body: ''}],
  [
    ['Fix a typo\n\nIn the guide.'],
    '## Why',
    {title: 'Fix a typo', body: 'In the guide.\n\n## Why'},
  ],
  [
    ['One', 'Two'],
    '\uFEFF## Why\r\n',
    {title: 'Retry failed uploads', body: '## Why\n'},
  ],
])(
  'the commits %j and the template %j prefill %j',
  (messages, template, expected) => {
    const commits = messages.map(message => ({commit: {message}}));

    expect(
      getProposedText({commits, template, branch: 'retry-failed_uploads'}),
    ).toEqual(expected);
  },
);
