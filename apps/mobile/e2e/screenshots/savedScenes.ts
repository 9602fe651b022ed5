import { getControl, openApp, pressControl, swipeLeft } from '../pageDriver';
import { defineScenes } from './sceneFixtures';

const TEACHER_MESSAGE = '各位家长：\n1. 晴 鹅 莲\n2. 眼睛、保护\n3. 春暖花开';

defineScenes(
  'saved lists and dictation',
  async ({ page, capture, strings: { tabs, saved, listImport, dictation, common } }) => {
    await openApp(page, '/?muted');
    await pressControl(page, tabs.saved, 'tab');
    await capture('saved-1-empty');
    await pressControl(page, saved.newList);
    await pressControl(page, saved.create);
    await capture('saved-2-name-error');
    await getControl(page, saved.listName, 'textbox').fill('第三周听写');
    await pressControl(page, saved.create);
    await capture('saved-3-empty-list');
    await pressControl(page, listImport.open);
    await getControl(page, listImport.label, 'textbox').fill(TEACHER_MESSAGE);
    await capture('saved-4-import');
    await pressControl(page, listImport.submit(6));
    await pressControl(page, '晴 qíng');
    await pressControl(page, saved.addToList);
    await capture('saved-5-list-picker');
    for (const name of [common.done, common.back, saved.deleteList]) await pressControl(page, name);
    await capture('saved-6-delete');
    for (const name of [common.cancel, dictation.title, dictation.start]) await pressControl(page, name);

    await capture('dictation-1-muted');
    await page.evaluate(() => history.replaceState(null, '', '/'));
    await pressControl(page, dictation.start);
    for (let count = 0; count < 3; count += 1) await pressControl(page, dictation.next);
    await capture('dictation-2-listening');
    for (const name of [dictation.next, dictation.next, dictation.showAnswers]) await pressControl(page, name);
    await pressControl(page, `${dictation.missed}: 鹅`, 'checkbox');
    await capture('dictation-3-marking');
    await pressControl(page, dictation.finishMarking);
    await capture('dictation-4-result');
    await pressControl(page, common.done);

    await swipeLeft(page, getControl(page, '莲 lián'));
    await pressControl(page, `${saved.remove} 莲`);
    await swipeLeft(page, getControl(page, '鹅 é'));
    await capture('saved-7-undo');
  },
);
