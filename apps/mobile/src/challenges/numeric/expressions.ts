export type Operator = '+' | '−' | '×' | '÷';

/** `operators[i]` is between `operands[i]` and `operands[i + 1]`. */
export interface Expression {
  operands: number[];
  operators: Operator[];
}

/** An expression with one operator, and its value. */
export interface Operation extends Expression {
  result: number;
}

/** The player finds the operand at `unknownIndex` or, if that is null, the result. */
export interface Equation extends Expression {
  result: number;
  unknownIndex: number | null;
}

export const UNKNOWN_SIGN = '?';

const OPERATOR_FUNCTIONS: Record<Operator, (left: number, right: number) => number> = {
  '+': (left, right) => left + right,
  '−': (left, right) => left - right,
  '×': (left, right) => left * right,
  '÷': (left, right) => left / right,
};

export function createOperation(left: number, operator: Operator, right: number): Operation {
  return {
    operands: [left, right],
    operators: [operator],
    result: OPERATOR_FUNCTIONS[operator](left, right),
  };
}

/** Returns the operations in order of precedence. */
export function listOperations({ operands, operators }: Expression): Operation[] {
  if (operators.length === 0) return [];
  const index = Math.max(
    0,
    operators.findIndex((operator) => operator === '×' || operator === '÷'),
  );
  const operation = createOperation(operands[index], operators[index], operands[index + 1]);
  const remainder = {
    operands: [...operands.slice(0, index), operation.result, ...operands.slice(index + 2)],
    operators: operators.filter((_, otherIndex) => otherIndex !== index),
  };
  return [operation, ...listOperations(remainder)];
}

export function computeResult(expression: Expression): number {
  return listOperations(expression).pop()?.result ?? expression.operands[0];
}

export function writeExpression(
  { operands, operators }: Expression,
  unknownIndex: number | null = null,
): string {
  return operands
    .map((operand, index) => (index === unknownIndex ? UNKNOWN_SIGN : operand))
    .map((operand, index) => (index === 0 ? operand : `${operators[index - 1]} ${operand}`))
    .join(' ');
}

/** Returns "7 × 8 = 56". */
export function writeWithResult(expression: Operation | Equation): string {
  return `${writeExpression(expression)} = ${expression.result}`;
}

/** Returns the two sides as the player sees them, such as "? × 8" and "= 56". */
export function writeEquationSides(equation: Equation): string[] {
  const { unknownIndex, result } = equation;
  return [writeExpression(equation, unknownIndex), `= ${unknownIndex === null ? UNKNOWN_SIGN : result}`];
}
