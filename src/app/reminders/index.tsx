export { ReminderList as default } from '@/components/reminders/reminder-list';
