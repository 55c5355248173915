// Renders every route with React Native's own components, which the browser tests never load.
import { screen } from '@testing-library/react-native';

import { renderApp } from '../dev/testing/renderApp';
import { MISSING_ROUTES, RECORD_ROUTES, STATIC_ROUTES } from '../dev/testing/screens';

test.each([...STATIC_ROUTES, ...RECORD_ROUTES])('%s renders without errors', async (initialUrl) => {
  const logSpies = ['warn', 'error'].map((level) => jest.spyOn(console, level).mockClear());
  await renderApp(initialUrl);
  expect(screen.getAllByRole('heading', { includeHiddenElements: true }).length).toBeGreaterThan(0);
  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(screen.queryByText('Not found') !== null).toBe(MISSING_ROUTES.includes(initialUrl));
  for (const logSpy of logSpies) expect(logSpy).not.toHaveBeenCalled();
});
