// Replaces only what needs a native runtime. The app's own modules are never mocked.
import { jest } from '@jest/globals';
import { View } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// Jest's View has no layout, so an IncrementalColumn never fills the screen and mounts all its children.
View.prototype.getBoundingClientRect = () => ({ bottom: 0 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList measures native views to decide how many rows to mount.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 20 }),
  };
});
