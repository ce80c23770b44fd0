import { gatherLicences } from '../licences/list';
import { parseNotices } from '../licences/notices';

test('a text is kept once however it is wrapped, with every holder', () => {
  const notices = [
    ...parseNotices('b', 'MIT\r\n\r\nCopyright B\r\n\r\nPermission is hereby granted,\r\nfree of charge.'),
    ...parseNotices('a', 'Copyright A\nCopyright Z\n\nPermission is hereby granted, free\nof charge.\n'),
    ...parseNotices('c', 'Copyright B\n\nPermission is hereby granted, free of charge.'),
  ];
  expect(gatherLicences(notices)).toEqual([
    {
      name: 'MIT',
      credits: [
        { libraries: ['b', 'c'], copyright: 'Copyright B' },
        { libraries: ['a'], copyright: 'Copyright A\nCopyright Z' },
      ],
      terms: 'Permission is hereby granted, free of charge.',
    },
  ]);
});

test('a file with two licences gives both', () => {
  const file = 'Copyright A\nPermission to use, copy\n---\nCopyright B\nPermission is hereby granted';
  expect(parseNotices('icons', file)).toMatchObject([
    { licence: 'ISC', copyright: 'Copyright A' },
    { licence: 'MIT', copyright: 'Copyright B' },
  ]);
});

test('an unfamiliar licence stops the list and names its package', () => {
  expect(() => parseNotices('closed', 'All rights reserved.')).toThrow('closed has an unfamiliar licence');
});
