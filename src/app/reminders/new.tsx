import { ReminderEditor } from '@/components/reminders/reminder-editor';
import { useRouteParams } from '@/hooks/use-route-params';

export default function NewReminderRoute() {
  const { getText } = useRouteParams();
  return (
    <ReminderEditor prefill={{ batchId: getText('batchId'), materialId: getText('materialId') }} />
  );
}
