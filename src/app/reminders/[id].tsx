import { ReminderEditor } from '@/components/reminders/reminder-editor';
import { RecordRoute } from '@/components/shell/record-route';

export default function ReminderEditorRoute() {
  return (
    <RecordRoute tableName="reminders">
      {(reminder) => <ReminderEditor reminder={reminder} />}
    </RecordRoute>
  );
}
