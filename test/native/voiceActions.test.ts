import { VOICE_ACTION_KEYS } from '../../src/domain/voiceActions';
import { LINK_HELD_EVENT } from '../../src/services/device/voiceLinksModule';
import { ANDROID, captures, IOS, KOTLIN, read, readXml } from './projectFiles';

const WORDS = {
  park: { en: 'Log parking', es: 'Registra estacionado' },
  fuel: { en: 'Log fuel', es: 'Registra combustible' },
  sleeper: { en: 'Log sleeper', es: 'Registra litera' },
  drive: { en: 'Log driving', es: 'Registra manejando' },
  onduty: { en: 'Log on duty', es: 'Registra en servicio' },
  pc: { en: 'Log personal conveyance', es: 'Registra uso personal' },
  ym: { en: 'Log yard move', es: 'Registra movimiento en patio' },
};
const links = VOICE_ACTION_KEYS.map(key => `app://log?action=${key}`);
const wordsIn = language => VOICE_ACTION_KEYS.map(key => WORDS[key][language]);

describe('Siri', () => {
  const intents = read(`${IOS}/VoiceIntents.swift`);
  const shortcuts = read(`${IOS}/VoiceShortcuts.swift`);

  test('each action has an intent that holds its link without opening the app', () => {
    expect(captures(intents, /HeldLinks\.answer\(to: "(.*)"\)/g)).toEqual(
      links,
    );
    expect(captures(intents, /title: \w+ = "(.*)"/g)).toEqual(wordsIn('en'));
    expect(intents.match(/openAppWhenRun: Bool = false/g)).toHaveLength(7);
  });

  test('each intent has its phrase, with the name of the app', () => {
    expect(captures(shortcuts, /intent: (\w+)\(\)/g)).toEqual(
      captures(intents, /struct (\w+): AppIntent/g),
    );
    expect(captures(shortcuts, /"(.*) in \\\(\.applicationName\)"/g)).toEqual(
      wordsIn('en'),
    );
  });

  test.each([
    ['en', 'in'],
    ['es', 'en'],
  ])('each phrase and title is there in %s', (language, preposition) => {
    const lines = table =>
      read(`${IOS}/${language}.lproj/${table}.strings`).trim().split('\n');
    const words = Object.values(WORDS);
    expect(lines('AppShortcuts')).toEqual(
      words.map(
        word =>
          `"${word.en} in \${applicationName}" = "${word[language]} ${preposition} \${applicationName}";`,
      ),
    );
    expect(lines('Localizable')).toEqual([
      ...words.map(word => `"${word.en}" = "${word[language]}";`),
      ...captures(read(`${IOS}/HeldLinks.swift`), /localized:\s+(".*")/g).map(
        text => expect.stringContaining(`${text} = `),
      ),
    ]);
  });
});

describe('Google Assistant', () => {
  const [{ capability, shortcut }] = readXml(
    `${ANDROID}/res/xml/shortcuts.xml`,
  ).shortcuts;
  const target = {
    targetPackage: 'com.fourline.logbook',
    targetClass: 'com.fourline.logbook.VoiceLinkActivity',
  };

  test('each action has a shortcut that opens its link', () => {
    expect(shortcut.map(each => each.shortcutId)).toEqual(VOICE_ACTION_KEYS);
    expect(shortcut.flatMap(each => each.intent)).toMatchObject(
      links.map(data => ({ ...target, data })),
    );
  });

  test("the capability puts the shortcut's id into the link", () => {
    expect(capability).toMatchObject([
      {
        name: 'actions.intent.OPEN_APP_FEATURE',
        intent: [
          {
            ...target,
            'url-template': [{ value: 'app://log{?action}' }],
            parameter: [{ name: 'feature', key: 'action' }],
          },
        ],
      },
    ]);
  });

  test.each([
    ['en', 'values'],
    ['es', 'values-es'],
  ])('each shortcut is bound to its words in %s', (language, folder) => {
    const [arrays] = readXml(`${ANDROID}/res/${folder}/arrays.xml`).resources;
    const heard = shortcut.map(each => {
      const [{ value }] = each['capability-binding'][0]['parameter-binding'];
      return arrays['string-array'].find(
        ({ name }) => value === `@array/${name}`,
      ).item[0];
    });
    expect(heard).toEqual(wordsIn(language).map(words => words.toLowerCase()));
  });
});

test('both native modules answer to the names that JavaScript uses', () => {
  const kotlin = read(`${KOTLIN}/VoiceLinksModule.kt`);
  expect(kotlin).toContain('NAME = "VoiceLinks"');
  expect(captures(kotlin, /@ReactMethod\s+fun (\w+)/g)).toEqual([
    'heldLinks',
    'releaseLink',
    'reply',
    'pinShortcut',
    'addListener',
    'removeListeners',
  ]);
  const swift = read(`${IOS}/VoiceLinks.swift`);
  expect(swift).toContain(`heldEvent = "${LINK_HELD_EVENT}"`);
  expect(captures(swift, /@objc\((.*)\)/g)).toEqual([
    'VoiceLinks',
    'heldLinks:reject:',
    'releaseLink:resolve:reject:',
    'reply:text:resolve:reject:',
  ]);
  expect(
    captures(read(`${IOS}/VoiceLinksExports.m`), /RCT_EXTERN_\w+\((\w+)/g),
  ).toEqual(['VoiceLinks', 'heldLinks', 'releaseLink', 'reply']);
});
