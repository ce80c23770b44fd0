import { chooseFirstOption, type SimulatedPlayer } from './player';

const POLL_INTERVAL_MS = 300;

/** Returns the part of a card's label that `rule` compares, such as "shape: star". */
function getFeature(cardLabel: string, rule: string) {
  return cardLabel.toLowerCase().match(`${rule}: \\w+`)?.[0];
}

/** Plays from accessibility labels alone. Its wrong answers follow another rule. */
export const flexibilityPlayer: SimulatedPlayer = {
  async answerTrial(driver, isCorrect) {
    const [card] = await driver.waitForElements('dealt-card', POLL_INTERVAL_MS);
    const [cue] = await driver.readElements('rule');
    const [shownRule] = cue.text.match(/shape|count|fill/)!;
    const otherRule = shownRule === 'shape' ? 'count' : 'shape';
    const rule = isCorrect ? shownRule : otherRule;
    const options = await driver.readElements(/^option-/);
    const match = options.find(({ label }) => getFeature(label, rule) === getFeature(card.label, rule))!;
    await driver.tap(match.testId);
  },
  async guessAnswer(driver) {
    await driver.waitForElements('dealt-card', POLL_INTERVAL_MS);
    await chooseFirstOption(driver);
  },
};
