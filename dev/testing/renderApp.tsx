// Imported first so that its afterEach, which unmounts, runs before the runtime is stopped.
import { act, render } from '@testing-library/react-native';

import App from '../../App';
import { flushPromises } from './startRuntime';

/** Renders the whole app, with its navigator. `app` comes from `startRuntime`. */
export async function renderApp(app) {
  render(<App runtime={app.runtime} />);
  await act(flushPromises);
  return app;
}
