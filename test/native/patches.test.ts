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

test('on Android the share sheet hears which app was chosen, so a sent backup counts', () => {
  const source = read(
    'node_modules/react-native-share/android/src/main/java/cl/json/social/TargetChosenReceiver.java',
  );
  expect(source).not.toContain('intent.setClass');
});
