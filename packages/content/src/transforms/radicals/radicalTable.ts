import { groupBy } from '@tiantian/core';
import { z } from 'zod';

import { memoize } from '../../memoize';
import { readDataFile } from '../../sources/dataFile';
import type { IdsNode } from '../../sources/ids';

export const POSITIONS = ['left', 'right', 'top', 'bottom', 'frame', 'inner'] as const;

/** The location of a component in its character. `inner` covers every location that is not a whole side. */
export type Position = (typeof POSITIONS)[number];

export interface RadicalFormDefinition {
  form: string;
  strokeCount: number;
  /** The spoken name in the form's most common position. */
  name: string;
}

export interface RadicalDefinition {
  /** The index in GF 0011. */
  id: number;
  /** The main form first. */
  forms: RadicalFormDefinition[];
}

const NAME_SUFFIXES: Record<Position, string> = {
  left: '字旁',
  right: '字旁',
  top: '字头',
  bottom: '字底',
  frame: '字框',
  inner: '部',
};

const formSchema = z.strictObject({
  strokeCount: z.int().positive(),
  name: z.string().optional(),
  names: z.partialRecord(z.enum(POSITIONS), z.string()).default({}),
  position: z.enum(POSITIONS).default('left'),
  aliases: z.string().default(''),
});

/** An entry of data/radicals.yaml. docs/radicals.md describes the fields. */
export interface RadicalForm extends z.infer<typeof formSchema> {
  radicalId: number;
  form: string;
}

const loadRadicalForms = memoize((): RadicalForm[] => {
  const table = readDataFile('radicals.yaml', z.record(z.string(), z.record(z.string(), formSchema)));
  return Object.entries(table).flatMap(([id, forms]) =>
    Object.entries(forms).map(([form, entry]) => ({ radicalId: Number(id), form, ...entry })),
  );
});

const loadFormsByComponent = memoize(
  (): Map<string, RadicalForm> =>
    new Map(loadRadicalForms().flatMap((entry) => [entry.form, ...entry.aliases].map((key) => [key, entry]))),
);

/** Returns the radical form that `component` is, or is an alias of. */
export function findRadicalForm(component: IdsNode): RadicalForm | undefined {
  return typeof component === 'string' ? loadFormsByComponent().get(component) : undefined;
}

/** Returns true if `radical` is a form of `kangxiRadical`. The mainland glyph of the abbreviated 肉 is 月. */
export function matchesKangxiRadical(radical: RadicalForm, kangxiRadical: string): boolean {
  return (
    radical.radicalId === findRadicalForm(kangxiRadical)?.radicalId || (kangxiRadical === '肉' && radical.form === '月')
  );
}

/** Returns the name by which teachers call a form at `position`: 木 is 木字旁 on the left and 木字底 at the bottom. */
export function getSpokenName({ form, name, names }: RadicalForm, position: Position | 'whole'): string {
  if (position === 'whole') return form + NAME_SUFFIXES.inner;
  return names[position] ?? name ?? form + NAME_SUFFIXES[position];
}

/** Lists the 201 radicals of GF 0011 by index. */
export function loadRadicals(): RadicalDefinition[] {
  return [...groupBy(loadRadicalForms(), (entry) => entry.radicalId)].map(([id, entries]) => ({
    id,
    forms: entries.map((entry) => ({
      form: entry.form,
      strokeCount: entry.strokeCount,
      name: getSpokenName(entry, entry.position),
    })),
  }));
}
