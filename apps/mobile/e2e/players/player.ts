import type { Phone } from '../phone';

/** Answers one trial from what the screen shows: rightly, or wrongly on purpose. It starts as the trial does. */
export type Player = (phone: Phone, right: boolean) => Promise<void>;

export async function chooseNumber(phone: Phone, answer: number, right: boolean) {
  const options = (await phone.id(/^option-/).allTextContents()).map(Number);
  await phone.tap(phone.button(String(right ? answer : options.find((option) => option !== answer))));
}

/** Waits for the verdict to come and go, and returns it. */
export async function hearVerdict(phone: Phone) {
  const verdict = phone.id('verdict');
  const text = await phone.until(async () => (await verdict.allTextContents())[0]);
  await phone.wait(300);
  await phone.until(async () => (await verdict.count()) === 0, 150);
  return text;
}

/** Goes past How to play, if it shows, and sits out the countdown. */
export async function begin(phone: Phone) {
  await phone.sees(phone.id(/^(start|pause)$/));
  if (await phone.id('start').count()) await phone.id('start').click();
  await phone.sees(phone.id('pause'));
  await phone.until(async () => (await phone.id('countdown').count()) === 0, 200);
}

/** Plays a session to its Result, missing the first `misses` trials on purpose. */
export async function playSession(phone: Phone, player: Player, misses = 0) {
  await begin(phone);
  const total = Number((await phone.id('trial-count').innerText()).split('/')[1]);
  for (let trial = 0; trial < total; trial += 1) {
    await player(phone, trial >= misses);
    await hearVerdict(phone);
  }
  await phone.sees(phone.id('accuracy'));
}
