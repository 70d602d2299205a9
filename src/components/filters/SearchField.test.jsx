import {fireEventAsync, render, screen} from '@testing-library/react-native';
import {use, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Text} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {i18n} from '../../i18n';
import {createTheme} from '../../theme/createTheme';
import {SearchField} from './SearchField';

const theme = createTheme({isDark: false, isMotionReduced: true});
const PENDING_PROMISE = new Promise(() => {});

function Results({query}) {
  return <Text>Results for "{query}"</Text>;
}

/** Never finishes rendering the results of a query. */
function SuspendedResults({query}) {
  return query ? use(PENDING_PROMISE) : null;
}

function Search({ResultsComponent}) {
  const [query, setQuery] = useState('');
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={theme}>
        <SearchField value={query} onChangeText={setQuery} />
        <ResultsComponent query={query} />
      </ThemeProvider>
    </I18nextProvider>
  );
}

const getInput = () => screen.getByLabelText('Search');

it('searches for the typed text', async () => {
  render(<Search ResultsComponent={Results} />);

  await fireEventAsync.changeText(getInput(), 'cafe');

  expect(screen.getByText('Results for "cafe"')).toBeOnTheScreen();
});

it('shows the typed text before its results have rendered', async () => {
  render(<Search ResultsComponent={SuspendedResults} />);

  await fireEventAsync.changeText(getInput(), 'c');
  await fireEventAsync.changeText(getInput(), 'ca');

  expect(getInput()).toHaveDisplayValue('ca');
});

it('clears the search', async () => {
  render(<Search ResultsComponent={Results} />);
  await fireEventAsync.changeText(getInput(), 'cafe');

  await fireEventAsync.press(screen.getByLabelText('Clear search'));

  expect(screen.getByText('Results for ""')).toBeOnTheScreen();
});
