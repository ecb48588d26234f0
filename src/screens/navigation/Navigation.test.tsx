import { Linking, Platform } from 'react-native';
import { expectHeading, launch, settle } from '../../../testing/app';
import { library } from '../../../testing/statutes';

test.each(['ios', 'android'] as const)(
  'on %s, the link that opened the app is followed however late it comes',
  async os => {
    jest.replaceProperty(Platform, 'OS', os);
    const { id, label } = library.articles[1];
    jest
      .mocked(Linking.getInitialURL)
      .mockImplementationOnce(
        () =>
          new Promise(resolve =>
            setTimeout(() => resolve(`lawreader://articles/${id}`), 900),
          ),
      );
    await launch();
    await settle(1000);
    expectHeading(label);
  },
);
