import {Appearance} from 'react-native';
import {createTestContext} from '../../dev/testing/createTestContext';
import {renderApp} from '../../dev/testing/renderApp';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])(
  'applies the %s theme to native views as %s',
  async (theme, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    const context = await createTestContext();
    await context.application.setPreferences({theme});

    await renderApp(context);

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  },
);
