import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { progressReset } from './events';

const MAX_RECENT_WORDS = 300;

/** A word that is shown again moves to the end. */
function appendWords(recentWords: readonly string[], words: readonly string[]): string[] {
  const shown = new Set(words);
  return [...recentWords.filter((word) => !shown.has(word)), ...shown].slice(-MAX_RECENT_WORDS);
}

export const recentWordsSlice = createSlice({
  name: 'recentWords',
  initialState: [] as string[],
  reducers: {
    wordsShown: (recentWords, { payload }: PayloadAction<readonly string[]>) =>
      appendWords(recentWords, payload),
    loaded: (recentWords, { payload: stored }: PayloadAction<string[]>) => appendWords(stored, recentWords),
  },
  extraReducers: (builder) => builder.addCase(progressReset, () => []),
  selectors: {
    /** Oldest first. */
    selectRecentWords: (recentWords) => recentWords,
  },
});

export const { wordsShown } = recentWordsSlice.actions;
export const { selectRecentWords } = recentWordsSlice.selectors;
