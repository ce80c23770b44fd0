/** Evaluates tokens such as [6, '×', 7, '+', 8], in any language's signs, without the game's code. */
export function evaluateTokens(tokens: (number | string)[]): number {
  const terms = [Number(tokens[0])];
  for (let index = 1; index < tokens.length; index += 2) {
    const sign = tokens[index];
    const operand = Number(tokens[index + 1]);
    if (sign === '×' || sign === '·') terms.push(terms.pop()! * operand);
    else if (sign === '÷' || sign === ':') terms.push(terms.pop()! / operand);
    else terms.push(sign === '+' ? operand : -operand);
  }
  return terms.reduce((total, term) => total + term);
}

/** Returns the options that make `equation`, such as "? × 7 = 56", true. */
export function findSolutions(equation: string, options: number[]): number[] {
  return options.filter((option) => {
    const [left, right] = equation.replace('?', String(option)).split('=');
    return evaluateTokens(left.match(/\d+|\S/g)!) === Number(right);
  });
}

/** Parses "? × 7 = 56" or "7 × 8 = ?" into a trial whose unknown is `answer`. */
export function parseEquation(equation: string, answer: number) {
  const values = equation.match(/\d+|\?/g)!;
  const numbers = values.map((value) => (value === '?' ? answer : Number(value)));
  return {
    operands: numbers.slice(0, -1),
    operators: equation.match(/[+−×÷]/g),
    result: numbers.at(-1),
    unknownIndex: values.at(-1) === '?' ? null : values.indexOf('?'),
    answer,
  };
}
