export { Household as default } from '@/components/family/Household';
