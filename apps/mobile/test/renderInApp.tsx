import { act, render } from '@testing-library/react-native';

import { PlayerChoices } from '@/providers/PlayerChoices';
import { RuntimeContext } from '@/providers/RuntimeContext';

import { launch } from './launch';

export async function renderInApp(element, options) {
  const app = await launch(options);
  await app.synced.sync();
  render(
    <RuntimeContext value={app}>
      <PlayerChoices>{element}</PlayerChoices>
    </RuntimeContext>,
  );
  // Icons draw once their font has loaded.
  await act(async () => {});
  return app;
}
