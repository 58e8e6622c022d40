export { JoinGroup as default } from '@/components/groups/JoinGroup';
