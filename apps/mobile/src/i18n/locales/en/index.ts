import app from './app.json';
import memory from './memory.json';
import logic from './logic.json';
import attention from './attention.json';
import speed from './speed.json';
import numeric from './numeric.json';
import language from './language.json';
import patterns from './patterns.json';
import flexibility from './flexibility.json';
import paywall from './paywall.json';
import storage from './storage.json';
import about from './about.json';
import circuit from './circuit.json';
import trends from './trends.json';
import practice from './practice.json';

export default {
  ...app,
  memory,
  logic,
  attention,
  speed,
  numeric,
  language,
  patterns,
  flexibility,
  paywall,
  storage,
  about,
  circuit,
  trends,
  practice,
};
