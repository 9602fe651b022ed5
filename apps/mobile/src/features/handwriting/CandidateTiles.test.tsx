import { expect, it } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { getCharId } from '@tiantian/core';
import { AccessibilityInfo } from 'react-native';

import { createFakeContentRepo } from '../../../test/fakes/createFakeContentRepo';
import { CandidateTiles } from './CandidateTiles';

it('announces the best candidate', async () => {
  const candidates = await createFakeContentRepo().getSummaries(['木', '大'].map(getCharId));
  render(<CandidateTiles candidates={candidates} />, { wrapper: NavigationContainer });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('木');
});
