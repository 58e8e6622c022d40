export { AllowanceScreen as default } from '@/components/allowances/AllowanceScreen';
