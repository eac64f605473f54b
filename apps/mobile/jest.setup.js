/* global jest */
require('react-native-gesture-handler/jestSetup');

// `require.context` finds the routes. Metro's looks into subfolders unasked.
require('babel-plugin-require-context-hook/register')();
const { __requireContext } = globalThis;
globalThis.__requireContext = (from, folder) => __requireContext(from, folder, true);

// Hermes may lack these, and Node would hide that.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat']) delete Intl[name];
delete Array.prototype.toSorted;

jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  __esModule: true,
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The source that Metro picks. In the CommonJS build its callbacks do not become worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// FlashList's own jestSetup does this too, but also swaps the list for an export that is gone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const ofHeight = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: ofHeight(900),
    measureFirstChildLayout: ofHeight(900),
    measureItemLayout: ofHeight(100),
  };
});
