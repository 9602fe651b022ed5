// The stored format. Released data must keep parsing: see docs/stored-data.md before changing a schema.
import * as z from 'zod/mini';

const MAX_CODE_POINT = 0x10ffff;

const timestampSchema = z.iso.datetime();
const charIdSchema = z.int().check(z.positive(), z.maximum(MAX_CODE_POINT));
const nonEmptyTextSchema = z.string().check(z.minLength(1));

const savedItemSchema = z.union([
  z.object({ charId: charIdSchema, addedAt: timestampSchema }),
  z.object({ word: nonEmptyTextSchema, addedAt: timestampSchema }),
]);

const savedListSchema = z.object({
  id: z.uuid(),
  name: nonEmptyTextSchema,
  createdAt: timestampSchema,
  isDefault: z.boolean(),
  /** Newest first. */
  items: z.array(savedItemSchema),
});

const savedListsSchema = z.array(savedListSchema).check(
  z.refine((lists) => lists.filter((list) => list.isDefault).length === 1, 'Expected exactly one default list'),
  z.refine((lists) => new Set(lists.map((list) => list.id)).size === lists.length, 'Expected unique list IDs'),
);

const recentItemSchema = z.object({ charId: charIdSchema, viewedAt: timestampSchema });

const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', 'zh-Hans', 'en']),
  charSize: z.enum(['normal', 'large']),
  animSpeed: z.enum(['slow', 'normal', 'fast']),
  autoplayAudio: z.boolean(),
  showDefinitionPinyin: z.boolean(),
});

export type SavedItem = z.infer<typeof savedItemSchema>;
export type SavedList = z.infer<typeof savedListSchema>;
export type RecentItem = z.infer<typeof recentItemSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type AnimSpeed = Settings['animSpeed'];

/** Each section is stored as one value. Lists contain their items, so one atomic write keeps both consistent. */
export interface UserData {
  savedLists: SavedList[];
  recentItems: RecentItem[];
  settings: Settings;
}

export type UserDataSection = keyof UserData;

export const SECTION_SCHEMAS: { [Section in UserDataSection]: z.ZodMiniType<UserData[Section]> } = {
  savedLists: savedListsSchema,
  recentItems: z.array(recentItemSchema),
  settings: settingsSchema,
};
