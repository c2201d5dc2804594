import { read } from './projectFiles';

test('an iOS reminder is set by interval, so a new time zone cannot move it', () => {
  const source = read(
    'node_modules/@notifee/react-native/ios/NotifeeCore/NotifeeCoreUtil.m',
  );
  expect(source).toContain('triggerWithTimeInterval:interval repeats:NO');
  expect(source).not.toContain('NSCalendarUnitYear');
});

test("printing on Android keeps the driver's record out of the system log", () => {
  const source = read(
    'node_modules/react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt',
  );
  expect(source).not.toMatch(/Log\.\w\(.*\$(options|htmlString)/);
});
