export { Waiting as default } from '@/components/auth/Waiting';
