export { People as default } from '@/components/auth/People';
