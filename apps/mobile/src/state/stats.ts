export { selectRank, selectStreak, selectTotalPoints } from './records';
