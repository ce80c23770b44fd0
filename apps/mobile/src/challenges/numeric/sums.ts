export type Operator = '+' | '−' | '×' | '÷';

/** `operators[i]` stands between `operands[i]` and `operands[i + 1]`. */
export interface Sum {
  operands: number[];
  operators: Operator[];
}

export interface WorkedStep extends Sum {
  result: number;
}

const APPLY: Record<Operator, (left: number, right: number) => number> = {
  '+': (left, right) => left + right,
  '−': (left, right) => left - right,
  '×': (left, right) => left * right,
  '÷': (left, right) => left / right,
};

/** One operation a step, × and ÷ first. The last step's result is the answer. */
export function workOut({ operands, operators }: Sum): WorkedStep[] {
  if (operators.length === 0) return [];
  const at = Math.max(
    0,
    operators.findIndex((operator) => operator === '×' || operator === '÷'),
  );
  const result = APPLY[operators[at]](operands[at], operands[at + 1]);
  const rest = {
    operands: [...operands.slice(0, at), result, ...operands.slice(at + 2)],
    operators: operators.filter((_, index) => index !== at),
  };
  return [{ operands: operands.slice(at, at + 2), operators: [operators[at]], result }, ...workOut(rest)];
}

export function writeSum({ operands, operators }: Sum): string {
  return operands
    .map((operand, index) => (index === 0 ? operand : `${operators[index - 1]} ${operand}`))
    .join(' ');
}
