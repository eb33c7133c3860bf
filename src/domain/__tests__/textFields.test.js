import fc from 'fast-check';
import assertProperty from '../../../test/fixtures/assertProperty';
import { nameField, noteField } from '../schemas/fields';

const getError = (field, text) =>
  field.safeParse(text).error?.issues[0].message;

describe('a note', () => {
  test.each([
    ['loses surrounding spaces', '  Away \n', 'Away'],
    ['keeps line breaks, in one form', 'a\r\nb\rc\nd', 'a\nb\nc\nd'],
    ['loses control characters', 'a\u0000b\u001Bc\u007F', 'abc'],
    ['keeps numbers apart that a tab separated', '1\t2.5 mg', '1 2.5 mg'],
    ['loses half of a surrogate pair', '2\uDC8A mg\uD83D', '2 mg'],
    ['keeps joined emoji and markup', '👩‍⚕️ <b>&', '👩‍⚕️ <b>&'],
    ['is null when nothing remains', ' \u0007\n', null],
  ])('%s', (name, text, expected) => {
    expect(noteField.parse(text)).toBe(expected);
  });

  test('holds 500 characters, also when each is two code units', () => {
    expect(noteField.parse('💊'.repeat(500))).toBe('💊'.repeat(500));
  });

  test('of 501 characters is refused', () => {
    expect(getError(noteField, 'a'.repeat(501))).toBe('noteTooLong');
  });
});

describe('a name', () => {
  test('becomes one line with single spaces', () => {
    expect(nameField.parse(' Anne\n  Marie\tRoy ')).toBe('Anne Marie Roy');
  });

  test('holds 60 characters, counting a decomposed accent with its letter', () => {
    expect(nameField.parse('e\u0301'.repeat(60))).toBe('\u00E9'.repeat(60));
  });

  test('of 61 characters is refused', () => {
    expect(getError(nameField, 'a'.repeat(61))).toBe('nameTooLong');
  });
});

test.each([
  ['note', noteField],
  ['name', nameField],
])(
  'the store accepts unchanged a %s that the form has parsed',
  (name, field) => {
    const unit = fc.oneof(
      fc.nat(0xffff).map(code => String.fromCharCode(code)),
      fc.constantFrom(
        ' ',
        '\r',
        '\n',
        '\t',
        '\u0000',
        '\u0301',
        'e',
        '\uD83D',
        '\uDC8A',
      ),
    );

    assertProperty(fc.string({ unit }), text => {
      const parsedText = field.parse(text);

      expect(field.parse(parsedText)).toBe(parsedText);
    });
  },
);
