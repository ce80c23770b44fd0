import { workOut, type Operator, type WorkedStep } from './sums';

function step(left: number, operator: Operator, right: number): WorkedStep {
  return workOut({ operands: [left, right], operators: [operator] })[0];
}

function roundPart(value: number): number {
  return value - (value % 10);
}

/** How much of the split number goes into the first, round, step. */
function firstPart({ operands: [left, right], operators: [operator], result }: WorkedStep): number {
  if (operator === '×') return left > 10 ? roundPart(left) : 5;
  if (operator === '÷') return roundPart(result) * right;
  if (right > 10) return roundPart(right);
  return operator === '+' ? 10 - (left % 10) : left % 10;
}

/** One operation split at a round number, as it is done in the head. Empty when there is nothing to split. */
export function easierSteps(whole: WorkedStep): WorkedStep[] {
  const [left, right] = whole.operands;
  const [operator] = whole.operators;
  const splitsLeft = operator === '×' || operator === '÷';
  const part = firstPart(whole);
  const rest = (splitsLeft ? left : right) - part;
  if (part === 0 || rest <= 0) return [];
  if (splitsLeft) {
    const parts = [step(part, operator, right), step(rest, operator, right)];
    return [...parts, step(parts[0].result, '+', parts[1].result)];
  }
  const first = step(left, operator, part);
  return [first, step(first.result, operator, rest)];
}
