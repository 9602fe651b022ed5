import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { MAX_MESSAGE_LENGTH } from '@tiantian/core';

import { enterText, pressControl, renderApp } from '../../../test/appDriver';
import { createStarredUserRepo, readStoredLists } from '../../../test/userData';

async function pasteMessage(message) {
  const { userRepo } = await renderApp({ userRepo: createStarredUserRepo(['山']) });
  await pressControl('Saved');
  await pressControl('Add');
  await enterText(/teacher’s message/, message);
  return userRepo;
}

it('adds the items in the order of the message', async () => {
  const userRepo = await pasteMessage('1. 火山 2、木，河水');
  await pressControl('Add 3 items');
  expect(readStoredLists(userRepo).Starred).toEqual(['火山', '木', '河水', '山']);
});

it('returns to the list after adding', async () => {
  await pasteMessage('木');
  await pressControl('Add 1 item');
  expect(screen.getByText('Starred · 2')).toBeVisible();
});

it('leaves out an unticked item', async () => {
  const userRepo = await pasteMessage('火山 木');
  await pressControl('火山', 'checkbox');
  await pressControl('Add 1 item');
  expect(readStoredLists(userRepo).Starred).toEqual(['木', '山']);
});

it('names what it does not recognise', async () => {
  await pasteMessage('各位家长：木 hello');
  expect(screen.getByText('Not recognised: 各位家长、hello')).toBeVisible();
});

it('offers a word inside a sentence without ticking it', async () => {
  await pasteMessage('请写火山');
  expect(screen.getByRole('checkbox', { name: '火山' })).not.toBeChecked();
});

it('names what the list already has', async () => {
  await pasteMessage('山 木');
  expect(screen.getByText('Already in this list: 山')).toBeVisible();
});

it('refuses a message past the length limit', async () => {
  await pasteMessage('木'.repeat(MAX_MESSAGE_LENGTH + 1));
  expect(screen.getByText(/too long/)).toBeVisible();
});

it('asks before discarding typed text', async () => {
  await pasteMessage('木');
  await pressControl('Back');
  expect(screen.getByText('Leave without adding?')).toBeVisible();
});
