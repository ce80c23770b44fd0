import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Session } from '@/rules/session';

import type { FaultKind } from './stored/shelf';

/** How the state in memory stands to what is stored. */
interface Saving {
  /** Set once the first read has ended, however it went. */
  loaded: boolean;
  unsaved: Session[];
  /** What stopped the latest save. A new object each time the player should hear of it. */
  fault: { kind: FaultKind } | null;
  foundDamage: boolean;
}

const initialState: Saving = { loaded: false, unsaved: [], fault: null, foundDamage: false };

export const savingSlice = createSlice({
  name: 'saving',
  initialState,
  reducers: {
    sessionQueued(state, { payload }: PayloadAction<Session>) {
      state.unsaved.push(payload);
    },
    sessionsSettled(state, { payload }: PayloadAction<Session[]>) {
      state.unsaved = state.unsaved.filter((session) => !payload.some(({ id }) => id === session.id));
    },
    saveEnded(state, { payload }: PayloadAction<{ kind?: FaultKind; afterChange: boolean }>) {
      const { kind, afterChange } = payload;
      state.loaded = true;
      if (afterChange || kind !== state.fault?.kind) state.fault = kind ? { kind } : null;
    },
    damageFound(state) {
      state.foundDamage = true;
    },
  },
});

export const { sessionQueued, sessionsSettled, saveEnded, damageFound } = savingSlice.actions;
