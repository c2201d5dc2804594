import en from '../../src/i18n/locales/en.json';
import es from '../../src/i18n/locales/es.json';

/** Each text gives way to the names of the values filled into it. */
const outline = locale =>
  JSON.parse(JSON.stringify(locale), (_, item) =>
    typeof item === 'string'
      ? (item.match(/{{\w+}}/g) ?? []).sort().join()
      : item,
  );

test('Spanish has the same keys and placeholders as English', () => {
  expect(outline(es)).toEqual(outline(en));
});
