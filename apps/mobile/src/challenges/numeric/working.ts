import {
  computeResult,
  createOperation,
  listOperations,
  type Equation,
  type Expression,
  type Operation,
  type Operator,
} from './expressions';

const INVERSE_OPERATORS: Record<Operator, Operator> = { '+': '−', '−': '+', '×': '÷', '÷': '×' };

/** Splits `value`, at least 2, into two parts that are easier to work with: 47 into 40 and 7, 8 into 5 and 3. */
function splitNumber(value: number): [number, number] {
  const unit = [100, 10, 5, 2].find((candidate) => candidate < value) ?? 1;
  const remainder = value % unit || unit;
  return [value - remainder, remainder];
}

/** Applies `operator` and `operand` to each of `parts`, then adds the results. */
function distributeOperation(parts: number[], operator: Operator, operand: number): Operation[] {
  const [first, second] = parts.map((part) => createOperation(part, operator, operand));
  return [first, second, createOperation(first.result, '+', second.result)];
}

function splitAdditiveOperation(left: number, operator: Operator, right: number): Operation[] {
  const ones = left % 10;
  const distanceToTen = operator === '+' ? 10 - ones : ones;
  if (left > 10 && right <= distanceToTen) {
    const onesStep = createOperation(ones, operator, right);
    return [onesStep, createOperation(left - ones, '+', onesStep.result)];
  }
  const crossesTen = right < 10 && right > distanceToTen;
  const part = crossesTen ? distanceToTen : splitNumber(right)[0];
  const first = createOperation(left, operator, part);
  return [first, createOperation(first.result, operator, right - part)];
}

/** Splits an expression with one operator into the steps of mental arithmetic. */
function splitOperation({ operands, operators: [operator] }: Expression): Operation[] {
  const [larger, smaller] = [Math.max(...operands), Math.min(...operands)];
  if (operator === '×') return distributeOperation(splitNumber(larger), operator, smaller);
  if (operator === '÷') {
    const dividends = splitNumber(larger / smaller).map((quotient) => quotient * smaller);
    return distributeOperation(dividends, operator, smaller);
  }
  return splitAdditiveOperation(larger, operator, smaller);
}

/** Solves for an operand. With several operators, `unknownIndex` is the last and the first operation is known. */
function listInverseSteps(
  { operands, operators }: Expression,
  unknownIndex: number,
  result: number,
): Operation[] {
  const [operator] = operators;
  if (operators.length === 0) return [];
  if (operators.length === 1) {
    const known = operands[1 - unknownIndex];
    return unknownIndex === 1 && (operator === '−' || operator === '÷')
      ? [createOperation(known, operator, result)]
      : [createOperation(result, INVERSE_OPERATORS[operator], known)];
  }
  const head = createOperation(operands[0], operator, operands[1]);
  const tail = { operands: operands.slice(2), operators: operators.slice(2) };
  const outer = createOperation(head.result, operators[1], computeResult(tail));
  return [head, ...listInverseSteps(outer, 1, result), ...listInverseSteps(tail, 1, computeResult(tail))];
}

/** Returns at least one step. The last step's result is the equation's unknown. */
export function listWorkingSteps(equation: Equation): Operation[] {
  if (equation.unknownIndex !== null)
    return listInverseSteps(equation, equation.unknownIndex, equation.result);
  return equation.operators.length > 1 ? listOperations(equation) : splitOperation(equation);
}
