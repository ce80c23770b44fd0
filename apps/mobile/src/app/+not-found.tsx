export { NotFound as default } from '@/screens/problem/not-found';
