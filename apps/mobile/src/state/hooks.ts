import { useDispatch, useSelector } from 'react-redux';

import type { PlayerDispatch, PlayerState } from './store';

export const usePlayer = useSelector.withTypes<PlayerState>();
export const usePlayerDispatch = useDispatch.withTypes<PlayerDispatch>();
