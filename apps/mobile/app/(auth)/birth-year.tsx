export { BirthYear as default } from '@/components/auth/BirthYear';
