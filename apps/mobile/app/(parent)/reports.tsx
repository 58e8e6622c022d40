export { WeeklyReports as default } from '@/components/portal/reports/WeeklyReports';
