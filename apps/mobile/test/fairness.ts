import { parseArgs } from 'node:util';

import { LANGUAGE_CODES } from '@/i18n/languages';
import { CATEGORY_IDS } from '@/rules/categories';

import { auditLevel, exceedsLimit, listAuditedLevels, type Measurement } from './audit';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    seeds: { type: 'string', default: '2000' },
    levels: { type: 'string' },
    'word-set': { type: 'string', default: 'en' },
    verbose: { type: 'boolean', default: false },
  },
});

const wordSetCodes = values['word-set'] === 'all' ? LANGUAGE_CODES : [values['word-set']];

function formatMeasurement(measurement: Measurement): string {
  const { kind, name, count, sampleSize, limit } = measurement;
  const status = exceedsLimit(measurement) ? 'FAILED' : 'ok';
  const percent = ((100 * count) / sampleSize).toFixed(2);
  const label = kind === name ? kind : `${kind}: ${name}`;
  return `  ${status.padEnd(6)} ${percent.padStart(6)}% (limit ${Math.round(100 * limit)}%) ${label}`;
}

/** Keeps every failure, and the highest count for each kind and limit. */
function selectHighest(measurements: Measurement[]): Measurement[] {
  return measurements.filter((measurement) => {
    const [highest] = measurements
      .filter(({ kind, limit }) => kind === measurement.kind && limit === measurement.limit)
      .sort((a, b) => b.count - a.count);
    return measurement === highest || exceedsLimit(measurement);
  });
}

for (const categoryId of positionals.length > 0 ? positionals : CATEGORY_IDS) {
  for (const language of categoryId === 'language' ? wordSetCodes : ['en']) {
    for (const level of values.levels?.split(',').map(Number) ?? listAuditedLevels(categoryId)) {
      const measurements = auditLevel(categoryId, level, Number(values.seeds), language);
      if (measurements.some(exceedsLimit)) process.exitCode = 1;
      console.log(`${categoryId} (${language}), level ${level}, ${values.seeds} seeds`);
      console.log(
        (values.verbose ? measurements : selectHighest(measurements)).map(formatMeasurement).join('\n'),
      );
    }
  }
}
