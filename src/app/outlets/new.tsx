import { OutletEditor } from '@/components/outlets/outlet-editor';
import { SALE_CHANNELS } from '@/domain';
import { useRouteParams } from '@/hooks/use-route-params';

export default function NewOutletRoute() {
  const { getText, getChoice } = useRouteParams();
  return (
    <OutletEditor
      prefill={{
        newId: getText('newId'),
        name: getText('name'),
        channel: getChoice('channel', SALE_CHANNELS),
      }}
    />
  );
}
