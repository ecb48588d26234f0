import { act, fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { Dimensions } from 'react-native';
import { parseAllDocuments } from 'yaml';
import { settle, start } from '../../testing/app';
import { createTestEnvironment } from '../../testing/environment';
import { describeRealText } from '../../testing/statutes';

const [{ appId }, steps] = parseAllDocuments(
  readFileSync('.maestro/first-use.yaml', 'utf8'),
).map(document => document.toJS());

const whole = (label: string) => new RegExp(`^(${label})$`, 's');

const shown = (label: string) => [
  ...screen.queryAllByLabelText(whole(label)),
  ...screen.queryAllByText(whole(label)),
];

test('the flow names the application id of both phones', () => {
  for (const project of [
    'android/app/build.gradle',
    'ios/LawReader.xcodeproj/project.pbxproj',
  ])
    expect(readFileSync(project, 'utf8')).toContain(`"${appId}"`);
});

describeRealText('the Maestro flow', () => {
  test('finds each of its labels in the app, at its step', async () => {
    let environment = createTestEnvironment();
    let tapped;
    const commands = {
      launchApp: () => start(environment),
      stopApp() {
        screen.unmount();
        const storage = environment.storage.afterKill();
        environment = createTestEnvironment({ storage });
      },
      tapOn(label) {
        [tapped] = shown(label);
        expect({ label, isShown: !!tapped }).toEqual({ label, isShown: true });
        fireEvent.press(tapped);
      },
      inputText: text => fireEvent.changeText(tapped, text),
      assertVisible(label) {
        const isShown =
          shown(label).length > 0 ||
          environment.platform.shared.some(text => whole(label).test(text));
        expect({ label, isShown }).toEqual({ label, isShown: true });
      },
      setOrientation(orientation) {
        const [width, height] =
          orientation === 'PORTRAIT' ? [390, 844] : [844, 390];
        const window = { width, height, scale: 3, fontScale: 1 };
        act(() => Dimensions.set({ window }));
      },
      // It only closes Android's share sheet.
      runFlow() {},
    };
    commands.setOrientation('PORTRAIT');
    for (const step of steps) {
      const [[name, argument]] =
        typeof step === 'string' ? [[step]] : Object.entries(step);
      await commands[name](argument);
      await settle(400);
    }
  });
});
