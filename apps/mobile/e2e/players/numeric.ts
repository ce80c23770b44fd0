import { chooseNumber, type Player } from './player';

function calculate(sum: string) {
  const terms = sum.replaceAll(' − ', ' + -').split(' + ');
  return terms.reduce((total, term) => {
    const [left, operator, right] = term.split(' ');
    return total + (operator === '÷' ? Number(left) / Number(right) : Number(left) * Number(right ?? 1));
  }, 0);
}

export const numeric: Player = async (phone, right) =>
  chooseNumber(phone, calculate(await phone.id('prompt').innerText()), right);
