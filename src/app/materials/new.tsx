import { MaterialEditor } from '@/components/inventory/material-editor';
import { MATERIAL_CATEGORIES } from '@/domain';
import { useRouteParams } from '@/hooks/use-route-params';

export default function NewMaterialRoute() {
  const { getText, getChoice } = useRouteParams();
  return (
    <MaterialEditor
      isForPurchase={getText('source') === 'purchase'}
      prefill={{
        newId: getText('newId'),
        name: getText('name'),
        category: getChoice('category', MATERIAL_CATEGORIES),
      }}
    />
  );
}
