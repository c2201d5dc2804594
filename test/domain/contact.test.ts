import fc from 'fast-check';
import { codeSchema, contactSchema } from '../../src/domain/contact';

const messages = (schema, typed) =>
  schema.safeParse(typed).error?.issues.map(issue => issue.message);

describe('a contact', () => {
  test.each([
    ['driver@example.com', 'driver@example.com'],
    ['  Driver@Example.COM \r\n', 'driver@example.com'],
    ['driver @ example. com', 'driver@example.com'],
    ['driver@example.com.', 'driver@example.com'],
    ['MAILTO:driver@example.com?subject=Hi', 'driver@example.com'],
    ['Sample Driver <driver@example.com>', 'driver@example.com'],
    ['a.driver+logs@mail.example-co.com', 'a.driver+logs@mail.example-co.com'],
    ['o\u2019sample@example.com', "o'sample@example.com"],
    ['JOSÉ@camión.example', 'josé@camión.example'],
    ['jose\u0301@example.com', 'josé@example.com'],
    ['driver\uff20example.com\u200b', 'driver@example.com'],
    ['(555) 201-0123', '+15552010123'],
    ['555.201.0123', '+15552010123'],
    ['5552010123', '+15552010123'],
    ['1-555-201-0123', '+15552010123'],
    [' +1 555 201 0123 ', '+15552010123'],
    ['tel:+1-555-201-0123', '+15552010123'],
    ['\u202a+1\u00a0(555)\u00a0201\u20110123\u202c', '+15552010123'],
    ['+52 55 5555 0123', '+525555550123'],
    ['(+52) 55 5555 0123', '+525555550123'],
    ['+52 1 55 5555 0123', '+525555550123'],
    ['011 52 55 5555 0123', '+525555550123'],
  ])('%j is read as %s', (typed, contact) => {
    expect(contactSchema.parse(typed)).toBe(contact);
    expect(contactSchema.parse(contact)).toBe(contact);
  });

  test.each([
    'driver',
    'driver@',
    '@example.com',
    'driver@example',
    'driver@example.c',
    'driver@example,com',
    'driver@@example.com',
    'a..b@example.com',
    'driver@-example.com',
    'sample driver@example.com',
    'a@example.com, b@example.com',
    'a@example.com <b@example.com>',
    'a@example.com\r\nBcc: b@example.com',
    'a\u0000@example.com',
    '201-0123',
    '310-0123',
    '555 201 01234',
    '555 201 0123 ext. 4',
    'call 555 201 0123',
    '+999 555 201 0123',
  ])('%j is refused', typed => {
    expect(messages(contactSchema, typed)).toEqual(['errors.contactInvalid']);
  });

  test.each(['', ' \n', undefined])('%j is missing', typed => {
    expect(messages(contactSchema, typed)).toEqual(['errors.required']);
  });

  test('may be 254 characters and no more', () => {
    const longest = '@example.com'.padStart(254, 'a');
    expect(contactSchema.parse(longest)).toBe(longest);
    expect(messages(contactSchema, `a${longest}`)).toEqual(['errors.tooLong']);
    expect(messages(contactSchema, '5'.repeat(1e6))).toEqual([
      'errors.tooLong',
    ]);
  });

  test('any well-formed email address is kept as it is', () => {
    fc.assert(
      fc.property(fc.emailAddress(), address => {
        expect(contactSchema.parse(` ${address.toUpperCase()} `)).toBe(address);
      }),
      { seed: 1 },
    );
  });
});

describe('a code', () => {
  test.each([
    '012345',
    '012 345',
    '012-345',
    '012,345',
    ' 012345.\n',
    '０１２３４５',
  ])('%j is clean', typed => {
    expect(codeSchema.parse(typed)).toBe('012345');
  });

  test.each(['12345', '1234567', '12345a', '---'])('%j is refused', typed => {
    expect(messages(codeSchema, typed)).toEqual(['errors.codeInvalid']);
  });

  test.each(['', '  ', undefined])('%j is missing', typed => {
    expect(messages(codeSchema, typed)).toEqual(['errors.required']);
  });
});
