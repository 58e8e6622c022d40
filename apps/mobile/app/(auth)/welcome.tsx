export { Welcome as default } from '@/components/auth/Welcome';
