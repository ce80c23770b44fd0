export { CircuitSummary as default } from '@/screens/circuit/circuit-summary';
