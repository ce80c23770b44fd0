import type { LevelRef } from './categories';
import {
  chooseLevel,
  CIRCUIT_ROLES,
  planLevels,
  type CircuitRole,
  type PlanningContext,
} from './circuit-planner';
import { dayOf, type DayKey } from './dates';
import { highestUnlocked, levelKey, progressAt, type PlayedLevels } from './levels';
import type { Session } from './session';

export interface CircuitStep extends LevelRef {
  role: CircuitRole;
  /** The best accuracy on the level when the step was planned, or null if it was never played. */
  previousBest: number | null;
  /** The best accuracy in this circuit, or null until the step is played. */
  accuracy: number | null;
}

/** One day's plan and its results. */
export interface Circuit {
  date: DayKey;
  /** Whether it was planned with premium. */
  isPremium: boolean;
  isSwapUsed: boolean;
  steps: CircuitStep[];
}

export function isStepPlayed({ accuracy }: CircuitStep): boolean {
  return accuracy !== null;
}

export function findNextStep({ steps }: Circuit): CircuitStep | undefined {
  return steps.find((step) => !isStepPlayed(step));
}

/** A session that crosses midnight belongs to the circuit of the day on which it began. */
export function getCircuitDate({ startedAt }: Session): DayKey {
  return dayOf(startedAt);
}

function createStep({ levels }: PlanningContext, role: CircuitRole, ref: LevelRef): CircuitStep {
  return { ...ref, role, previousBest: progressAt(levels, ref)?.bestAccuracy ?? null, accuracy: null };
}

function replanUnplayedSteps(steps: CircuitStep[], context: PlanningContext): CircuitStep[] {
  // Avoiding the free plan's games is what brings in premium ones.
  const avoided: LevelRef[] = context.isPremium ? [...steps] : steps.filter(isStepPlayed);
  return steps.map((step) => {
    if (isStepPlayed(step)) return step;
    const ref = chooseLevel(context, step.role, avoided);
    avoided.push(ref);
    return createStep(context, step.role, ref);
  });
}

/** Returns the circuit of `context.date`. Only a change of entitlement alters a stored one. */
export function getCircuit(stored: Circuit | null, context: PlanningContext): Circuit {
  const { date, isPremium } = context;
  if (stored?.date !== date) {
    const steps = planLevels(context).map((ref, index) => createStep(context, CIRCUIT_ROLES[index], ref));
    return { date, isPremium, isSwapUsed: false, steps };
  }
  if (stored.isPremium === isPremium) return stored;
  return { ...stored, isPremium, steps: replanUnplayedSteps(stored.steps, context) };
}

/** Whether `step` stays locked until the level `previous` is passed. */
function isLockedBy(step: LevelRef, previous: LevelRef, levels: PlayedLevels): boolean {
  return step.categoryId === previous.categoryId && step.level > highestUnlocked(levels, step.categoryId);
}

/** Counts `session` for the step on its level, if there is one. `levels` includes the session. */
export function recordCircuitSession(circuit: Circuit, session: Session, levels: PlayedLevels): Circuit {
  const matches = circuit.steps.filter((step) => levelKey(step) === levelKey(session));
  const playedStep = matches.find((step) => !isStepPlayed(step)) ?? matches.at(-1);
  const steps = circuit.steps.map((step) => {
    if (step === playedStep) return { ...step, accuracy: Math.max(step.accuracy ?? 0, session.accuracy) };
    // A step that the session failed to unlock becomes a retry.
    return isLockedBy(step, session, levels) ? { ...step, level: session.level } : step;
  });
  return { ...circuit, steps };
}

/** Returns the circuit with another level at `stepIndex`, or null if that step can't be swapped. */
export function swapCircuitStep(
  circuit: Circuit,
  stepIndex: number,
  context: PlanningContext,
): Circuit | null {
  const swapped = circuit.steps[stepIndex];
  if (circuit.isSwapUsed || isStepPlayed(swapped)) return null;
  if (circuit.steps.some((step) => step !== swapped && isLockedBy(step, swapped, context.levels)))
    return null;
  const ref = chooseLevel(context, swapped.role, circuit.steps);
  if (circuit.steps.some((step) => levelKey(step) === levelKey(ref))) return null;
  const steps = circuit.steps.map((step) => (step === swapped ? createStep(context, step.role, ref) : step));
  return { ...circuit, isSwapUsed: true, steps };
}
