// Writes the licenses page from what the release bundles really hold.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { groupBy, unique } from '../../src/domain/lists';
import { buildBundles } from './bundles';

const COPYRIGHT_LINE = /^[\s#]*(Copyright (\(c\)|©|\d{4})|©).*$/gim;

function describe(folder: string): {
  name: string;
  license: string;
  text: string;
} {
  const { name, license } = JSON.parse(
    readFileSync(`${folder}/package.json`, 'utf8'),
  );
  const file = readdirSync(folder).find(each => /^licen[sc]e/i.test(each));
  return {
    name,
    license,
    text: file ? readFileSync(`${folder}/${file}`, 'utf8') : '',
  };
}

function termsOf(text: string): string {
  return text
    .replace(COPYRIGHT_LINE, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

const works = [
  {
    name: 'Inter (font)',
    license: 'OFL-1.1',
    text: readFileSync('src/shared/assets/fonts/OFL.txt', 'utf8'),
  },
  {
    name: 'Material Design Icons (font, by Pictogrammers)',
    license: 'Apache-2.0',
    text: '',
  },
  ...unique(buildBundles().flatMap(({ packages }) => packages))
    .sort()
    .map(describe),
];

const packages = [...groupBy(works, ({ name }) => name)].map(
  ([name, [work]]) => ({
    name,
    license: work!.license,
    copyright: (work!.text.match(COPYRIGHT_LINE) ?? [])
      .map(line => line.replace(/\s+/g, ' ').trim())
      .join('\n'),
  }),
);
// Of the copies of one license, the wording that most packages ship is kept, and then the fullest.
const texts = [...groupBy(works, ({ license }) => license)].map(
  ([license, group]) => {
    const wordings = [
      ...groupBy(
        group.map(({ text }) => termsOf(text)).filter(Boolean),
        terms => terms,
      ).values(),
    ];
    return {
      license,
      text: wordings.sort(
        (a, b) => b.length - a.length || b[0]!.length - a[0]!.length,
      )[0]![0],
    };
  },
);

writeFileSync(
  'src/features/settings/utils/licenses.json',
  `${JSON.stringify({ packages, texts }, null, 2)}\n`,
);
