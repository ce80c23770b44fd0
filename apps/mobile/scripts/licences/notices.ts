import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readJsonFile } from '../production-bundles';

export interface LicenceNotice {
  library: string;
  copyright: string;
  licence: string;
  terms: string;
}

// The words that each licence's terms open with. The font licence also holds MIT's, so it comes first.
const OPENINGS = {
  'SIL Open Font License 1.1': 'SIL OPEN FONT LICENSE Version 1.1',
  'Apache 2.0': 'Apache License',
  BSD: 'Redistribution and use',
  ISC: 'Permission to use, copy',
  MIT: 'Permission is hereby granted',
};

const FROM_META = /^(@react-native\/|metro-)/;
export const META = 'Meta Platforms, Inc. and affiliates.';

/** One line a paragraph or list item, so that the text wraps to a phone's width. */
function unwrapped(text: string): string {
  return text
    .replace(/^-{4,}/gm, '')
    .split(/\n\s*\n|\n(?=\s*\* )/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
}

/** A file may hold several licences, with `---` between them. */
export function parseNotices(library: string, file: string): LicenceNotice[] {
  return file.split(/^---$/m).map((text) => {
    const known = Object.entries(OPENINGS).find(([, words]) => text.includes(words));
    if (!known) throw new Error(`${library} has an unfamiliar licence. Read it, then add it to OPENINGS.`);
    const [licence, opening] = known;
    const start = text.indexOf(opening);
    const copyright = text.slice(0, start).match(/^Copyright.*\S/gm) ?? [];
    const [terms] = text.slice(start).split('APPENDIX: How to apply');
    return { library, licence, copyright: copyright.join('\n'), terms: unwrapped(terms) };
  });
}

/** For a library that brings no licence file. `terms` names a file in terms/. */
export function statedNotices(library: string, holder: string, terms: string): LicenceNotice[] {
  const text = readFileSync(join(__dirname, 'terms', `${terms}.txt`), 'utf8');
  return parseNotices(library, `Copyright (c) ${holder}\n${text}`);
}

export function packageNotices(folder: string): LicenceNotice[] {
  const { name, license, author } = readJsonFile<{ name: string; license: string; author: unknown }>(
    folder,
    'package.json',
  );
  const files = readdirSync(folder).filter((file) => /^licen[cs]e/i.test(file));
  if (files.length > 0) {
    return files.flatMap((file) => parseNotices(name, readFileSync(join(folder, file), 'utf8')));
  }
  const holder = FROM_META.test(name) ? META : author;
  if (typeof holder !== 'string') throw new Error(`${name} has no licence file and no author's name.`);
  return statedNotices(name, holder, license);
}
